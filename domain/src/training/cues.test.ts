import { splitCues } from './cues';

describe('splitCues', () => {
  it('omits blank lines', () => {
    expect(splitCues('Brace\r\n\r\n  Stand up ')).toEqual(['Brace', 'Stand up']);
  });

  it.each(['1. Brace', '2) Brace', '- Brace', '• Brace'])(
    'removes the list marker of "%s"',
    (cues) => {
      expect(splitCues(cues)).toEqual(['Brace']);
    },
  );

  it.each(['3 seconds down', '1.5 reps'])('keeps the leading number of "%s"', (cues) => {
    expect(splitCues(cues)).toEqual([cues]);
  });
});
