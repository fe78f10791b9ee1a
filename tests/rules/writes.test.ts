import { createRulesEnvironment, DOCUMENTS } from './support/rulesEnvironment';

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.closeClients());

async function expectDeniedForEveryCaller(sendRequest) {
  expect(await environment.listAllowedCallers(sendRequest)).toEqual([]);
}

describe.each(Object.entries(DOCUMENTS))('%s', (path, data) => {
  it('denies create for every caller', async () => {
    await expectDeniedForEveryCaller((firestore) => firestore.doc(path).parent.add(data));
  });

  it('denies update for every caller', async () => {
    await expectDeniedForEveryCaller((firestore) => firestore.doc(path).update(data));
  });

  it('denies delete for every caller', async () => {
    await expectDeniedForEveryCaller((firestore) => firestore.doc(path).delete());
  });
});

it('denies setting the staff role on the user document of the caller', async () => {
  await expectDeniedForEveryCaller((firestore, userId) =>
    firestore.doc(`users/${userId}`).set({ role: 'staff', centreId: 'centre' }),
  );
});

it('denies setting the active status on the member document of the caller', async () => {
  await expectDeniedForEveryCaller((firestore, userId) =>
    firestore.doc(`members/${userId}`).set({ userId, centreId: 'centre', status: 'active' }),
  );
});
