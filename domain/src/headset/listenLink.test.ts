import { isListenUrl } from './listenLink';

it.each(['varco://listen', 'Varco://Listen/', 'varco://listen?source=siri', ' varco://listen '])(
  'accepts "%s"',
  (url) => {
    expect(isListenUrl(url)).toBe(true);
  },
);

it.each(['varco://', 'varco://listener', 'varco://listen/open', 'other://listen'])(
  'rejects "%s"',
  (url) => {
    expect(isListenUrl(url)).toBe(false);
  },
);
