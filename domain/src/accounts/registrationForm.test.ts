import { createRegistrationFormSchema, type RegistrationFormValues } from './registrationForm';

const VALID_VALUES = {
  name: 'Ada Conti',
  email: 'ada@example.com',
  password: '12345678',
  birthDate: { day: '14', month: '3', year: '1994' },
  centreId: 'aurora',
};

function parseForm(overrides: Partial<RegistrationFormValues>, { hasAccount = false } = {}) {
  const schema = createRegistrationFormSchema({ today: '2027-01-10', hasAccount });
  return schema.safeParse({ ...VALID_VALUES, ...overrides });
}

describe('createRegistrationFormSchema', () => {
  it('normalizes the name and the e-mail', () => {
    const { data } = parseForm({ name: ' Ada   Conti ', email: ' Ada@Example.com ' });

    expect(data).toMatchObject({ name: 'Ada Conti', email: 'ada@example.com' });
  });

  it('preserves spaces in the password', () => {
    expect(parseForm({ password: ' 123456 ' }).data?.password).toBe(' 123456 ');
  });

  it.each([
    ['name', '  '],
    ['name', 'a'.repeat(81)],
    ['email', 'ada@example'],
    ['password', '1234567'],
    ['centreId', ''],
  ])('rejects %s %j', (fieldName, value) => {
    expect(parseForm({ [fieldName]: value }).error?.issues).toMatchObject([{ path: [fieldName] }]);
  });

  it('requires no e-mail or password when the account exists', () => {
    expect(parseForm({ email: '', password: '' }, { hasAccount: true }).success).toBe(true);
  });
});
