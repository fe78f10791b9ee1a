import { readdir, readFile } from 'node:fs/promises';

import { STARTER_THUMBNAIL_NAMES, STARTER_VIDEO_NAMES } from '@varco/domain/training/mediaUrl';

import { getFunctionUrl } from '@/dev/emulators';

const MEDIA_DIRECTORY = 'functions/media';

function requestMedia(fileName, options = {}) {
  return fetch(`${getFunctionUrl('getExerciseMedia')}/${fileName}`, options);
}

async function readBodyHex(response) {
  return Buffer.from(await response.arrayBuffer()).toString('hex');
}

it('has exactly the files that an exercise may name', async () => {
  const expectedNames = [...STARTER_VIDEO_NAMES, ...STARTER_THUMBNAIL_NAMES];

  expect((await readdir(MEDIA_DIRECTORY)).sort()).toEqual(expectedNames.sort());
});

it.each([
  ['dip.mp4', 'video/mp4'],
  ['dip.jpg', 'image/jpeg'],
])('serves %s as %s', async (fileName, contentType) => {
  const response = await requestMedia(fileName);

  expect(response.headers.get('Content-Type')).toBe(contentType);
  expect(await readBodyHex(response)).toBe(await readFile(`${MEDIA_DIRECTORY}/${fileName}`, 'hex'));
});

it('serves only the requested byte range', async () => {
  const file = await readFile(`${MEDIA_DIRECTORY}/dip.mp4`);

  const response = await requestMedia('dip.mp4', { headers: { Range: 'bytes=100-199' } });

  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Range')).toBe(`bytes 100-199/${file.length}`);
  expect(await readBodyHex(response)).toBe(file.subarray(100, 200).toString('hex'));
});

it('answers 416 to a range that starts after the end of the file', async () => {
  const response = await requestMedia('dip.mp4', { headers: { Range: 'bytes=9000000-' } });

  expect(response.status).toBe(416);
});

it('allows caching for 30 days', async () => {
  const response = await requestMedia('dip.mp4', { method: 'HEAD' });

  expect(response.headers.get('Cache-Control')).toBe('public, max-age=2592000');
});

it('answers 304 when the cached copy is current', async () => {
  const entityTag = (await requestMedia('dip.jpg', { method: 'HEAD' })).headers.get('ETag');

  // Without a Cache-Control header, fetch adds `no-cache` to a conditional request.
  const headers = { 'If-None-Match': entityTag, 'Cache-Control': 'max-age=0' };

  expect((await requestMedia('dip.jpg', { headers })).status).toBe(304);
});

it.each(['', 'unknown.mp4', '..%2Fpackage.json'])('answers 404 for "%s"', async (fileName) => {
  expect((await requestMedia(fileName)).status).toBe(404);
});

it('answers 405 to POST', async () => {
  expect((await requestMedia('dip.mp4', { method: 'POST' })).status).toBe(405);
});
