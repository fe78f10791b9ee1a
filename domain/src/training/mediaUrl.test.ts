import { MAX_URL_LENGTH, videoUrlSchema } from './mediaUrl';

it.each([
  [' https://example.com/Squat.mp4\n', 'https://example.com/Squat.mp4'],
  ['Https://Example.com/squat.mp4?key=A1', 'https://example.com/squat.mp4?key=A1'],
  ['https://example.com/back squat.mp4', 'https://example.com/back%20squat.mp4'],
  ['back-squat.mp4', 'back-squat.mp4'],
])('parses %j as %j', (input, expected) => {
  expect(videoUrlSchema.parse(input)).toBe(expected);
});

it.each([
  'http://example.com/squat.mp4',
  'example.com/squat.mp4',
  'https://',
  'file:///squat.mp4',
  'unknown.mp4',
  'back-squat.jpg',
])('refuses %j as invalidHttpsUrl', (input) => {
  expect(videoUrlSchema.safeParse(input).error?.issues).toMatchObject([
    { params: { validationCode: 'invalidHttpsUrl' } },
  ]);
});

it('reports a blank URL only as missing', () => {
  expect(videoUrlSchema.safeParse(' ').error?.issues).toMatchObject([{ code: 'too_small' }]);
});

it('refuses a URL over the length limit', () => {
  const url = `https://example.com/${'a'.repeat(MAX_URL_LENGTH)}`;

  expect(videoUrlSchema.safeParse(url).error?.issues).toMatchObject([{ maximum: MAX_URL_LENGTH }]);
});
