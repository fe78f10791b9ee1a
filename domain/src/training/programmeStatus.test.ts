import { buildProgramme } from '@/tests/support/training/trainingData';

import { getProgrammeStatus } from './programmeStatus';

const programme = buildProgramme();

describe('getProgrammeStatus', () => {
  it('is new without a stored programme', () => {
    expect(getProgrammeStatus(undefined, programme)).toBe('new');
  });

  it('uses the stored flag until the active programme has loaded', () => {
    expect(getProgrammeStatus(programme, undefined)).toBe('active');
  });

  it('is ended when the member has no active programme', () => {
    expect(getProgrammeStatus(programme, null)).toBe('ended');
  });

  it('is ended when another programme is active', () => {
    expect(getProgrammeStatus(programme, buildProgramme({ id: 'other' }))).toBe('ended');
  });

  it('is outdated after a later save', () => {
    expect(getProgrammeStatus(programme, buildProgramme({ updatedAt: 2 }))).toBe('outdated');
  });
});
