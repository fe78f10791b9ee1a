import { getFunctionUrl } from '@/dev/emulators';
import { closeAdminClients } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';

import { readFields } from './support/storedDocuments';

const OVERSIZED_TEXT = 'a'.repeat(4000);

let reader;

beforeAll(async () => {
  reader = await createReaderFixture(await createCentreFixture());
});
afterAll(closeAdminClients);

async function fetchRefusal(url, headers) {
  const response = await fetch(url, { headers });
  return `${response.status} ${(await response.json()).error}`;
}

describe('getAccessList', () => {
  it.each([
    ['has no token', 'Bearer'],
    ['has another scheme', 'Basic YTpi'],
    ['is oversized', `Bearer ${OVERSIZED_TEXT}`],
  ])('refuses an Authorization header that %s', async (_description, header) => {
    const refusal = await fetchRefusal(getFunctionUrl('getAccessList'), { Authorization: header });

    expect(refusal).toMatch(/^401 Authorization: /);
  });

  it.each([
    ['is repeated', 'cursor=1_0_&cursor=2_0_'],
    ['is oversized', `cursor=1_0_${OVERSIZED_TEXT}`],
    ['has a lone surrogate', 'cursor=1_0_%ED%A0%BD'],
    ['is after year 9999', 'cursor=253402300800_0_'],
  ])('refuses a cursor that %s, and records no poll', async (_description, query) => {
    const url = `${getFunctionUrl('getAccessList')}?${query}`;

    const refusal = await fetchRefusal(url, { Authorization: `Bearer ${reader.token}` });

    expect(refusal).toMatch(/^400 cursor: /);
    expect((await readFields(`readerTokens/${reader.id}`)).lastPolledAt).toBeNull();
  });
});

describe('getExerciseMedia', () => {
  it.each([
    ['has another extension', 'dip.mov'],
    ['is oversized', `${OVERSIZED_TEXT}.mp4`],
    ['has a null byte', 'dip.mp4%00'],
  ])('refuses a file name that %s', async (_description, fileName) => {
    const refusal = await fetchRefusal(`${getFunctionUrl('getExerciseMedia')}/${fileName}`);

    expect(refusal).toMatch(/^404 path=/);
  });
});
