import { randomUUID } from 'node:crypto';

import { createLogin } from '@/dev/fixtures/accountFixture';
import { closeAdminClients, getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createCentre } from '@/functions/src/centres/createCentre';
import { runCreateCentre } from '@/tests/support/runCreateCentre';

import { callAsAccount, expectRefusal, signUpAccount } from './support/callableClient';
import { queryFields, readClaims } from './support/storedDocuments';

let input;

beforeEach(() => {
  input = {
    name: `Test centre ${randomUUID()}`,
    timezone: 'Europe/Rome',
    language: 'en',
    staffEmail: createLogin().email,
  };
});
afterEach(() => jest.restoreAllMocks());
afterAll(closeAdminClients);

function listCreatedCentres() {
  return queryFields('centres', 'name', input.name);
}

describe('npm run centre:create', () => {
  it('creates the centre with the default booking settings', async () => {
    await runCreateCentre(input);

    expect(await listCreatedCentres()).toEqual([
      { name: input.name, timezone: 'Europe/Rome', bookingCancelHours: 2, bookingOpenDays: 7 },
    ]);
  });

  it('copies the 20 starter exercises in the chosen language', async () => {
    const { stdout } = await runCreateCentre({ ...input, language: 'it' });

    const exercises = await queryFields('exercises', 'centreId', stdout.match(/centreId=(\w+)/)[1]);
    expect(exercises).toHaveLength(20);
    expect(exercises).toContainEqual(
      expect.objectContaining({ name: 'Stacco rumeno', videoUrl: 'romanian-deadlift.mp4' }),
    );
  });

  it('prints a link that sets the password of a working staff account', async () => {
    const login = createLogin({ email: input.staffEmail });
    const { stdout } = await runCreateCentre(input);
    const link = new URL(stdout.match(/^http\S+/m)[0]);

    link.searchParams.set('newPassword', login.password);
    await fetch(link);

    const request = callAsAccount(login, 'createStaffAccount', { email: createLogin().email });
    await expect(request).resolves.toHaveProperty('userId');
  });

  it('exits with code 1 and names an invalid option', async () => {
    await expect(runCreateCentre({ ...input, timezone: 'Rome' })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('timezone: invalidTimezone'),
    });
  });
});

describe('createCentre', () => {
  it('creates no centre when the staff e-mail is in use', async () => {
    const { email } = await signUpAccount();

    await expectRefusal(
      createCentre(getAdminContext(), { ...input, staffEmail: email }),
      'emailInUse',
    );

    expect(await listCreatedCentres()).toEqual([]);
  });

  it('creates one centre when it is repeated after a failure', async () => {
    const context = getAdminContext();
    jest.spyOn(context.auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('unavailable'));
    await expect(createCentre(context, input)).rejects.toThrow('unavailable');

    await createCentre(context, input);

    expect(await listCreatedCentres()).toHaveLength(1);
  });

  it('refuses an existing centreId and keeps its staff account', async () => {
    const { id, staff } = await createCentreFixture();

    const request = createCentre(getAdminContext(), {
      ...input,
      centreId: id,
      staffEmail: staff.email,
    });

    await expect(request).rejects.toThrow('already exists');
    expect(await readClaims(staff)).toEqual({ role: 'staff', centreId: id });
  });
});
