import { callableSchemas } from '@varco/domain/callables';

import { closeAdminClients, getAdminContext } from '@/dev/fixtures/adminContext';

import { callWithToken, fetchIdToken } from './support/callableClient';
import { createCallableRequests } from './support/callableRequests';
import { listFields, replaceField } from './support/inputVariants';

const OPTIONAL_FIELDS = [
  'updateMemberProfile.name',
  'updateMemberProfile.photoUrl',
  'linkMember.registrationCode',
  'registerDevice.modelName',
];
const REFERENCE_PATTERN = /(member|user|device|reader|lesson|exercise)Id$/;
/** Ids that the caller chooses, which may address an existing document. */
const CHOSEN_ID_PATTERN = /^id$|deviceCode$/;
const DATE_PATTERN = /(Date|At)$/;

let ownCentre;
let otherCentre;

beforeAll(async () => {
  ownCentre = await createCallableRequests();
  otherCentre = await createCallableRequests();
});
afterAll(closeAdminClients);

/** Returns the last write time of every document of both centres. */
async function readUpdateTimes() {
  const { firestore } = getAdminContext();
  const centreIds = [ownCentre.centreId, otherCentre.centreId];
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => {
      const field = collection.id === 'centres' ? '__name__' : 'centreId';
      return collection.where(field, 'in', centreIds).select().get();
    }),
  );
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return Object.fromEntries(documents.map(({ ref, updateTime }) => [ref.path, updateTime]));
}

/** Returns rows of a description, a value for the field, and the expected refusal reason. */
function listInvalidValues(name, { path, value }) {
  const rows = [['mistyped', typeof value === 'string' ? 1 : String(value), 'invalidInput']];
  if (!OPTIONAL_FIELDS.includes(`${name}.${path}`)) {
    rows.push(['missing', undefined, 'invalidInput']);
  }
  if (typeof value === 'number') {
    rows.push(['oversized', Number.MAX_VALUE, 'invalidInput'], ['negative', -1, 'invalidInput']);
  }
  if (typeof value === 'string') {
    rows.push(['oversized', value.padEnd(100_000, 'A'), 'invalidInput']);
    rows.push(['with a lone surrogate', `${value}\ud83d`, 'invalidInput']);
  }
  if (DATE_PATTERN.test(path)) {
    rows.push(['in year 0000', `0000-01-01${value.slice(10)}`, 'invalidInput']);
    rows.push(['in year 9999', `9999-12-31${value.slice(10)}`, 'invalidInput']);
  }
  if (REFERENCE_PATTERN.test(path)) {
    rows.push(['of maximal length', value.padEnd(200, 'a'), 'notFound']);
    rows.push(['named like an Object member', 'constructor', 'notFound']);
  }
  if (REFERENCE_PATTERN.test(path) || CHOSEN_ID_PATTERN.test(path)) {
    const [, otherInput] = otherCentre.requests[name];
    const otherId = listFields(otherInput).find((field) => field.path === path).value;
    const reason = name === 'registerDevice' ? 'deviceCodeInUse' : 'notFound';
    rows.push(['of another centre', otherId, reason]);
  }
  return rows;
}

/** Each input differs from `validInput` in one respect. */
function listInvalidInputs(name, validInput) {
  return [
    ['null', null, 'invalidInput'],
    ['an array', [validInput], 'invalidInput'],
    ['an unknown field', { ...validInput, role: 'staff' }, 'invalidInput'],
    ...listFields(validInput).flatMap((field) =>
      listInvalidValues(name, field).map(([description, value, reason]) => [
        `${field.path} ${description}`,
        replaceField(validInput, { path: field.path, value }),
        reason,
      ]),
    ),
  ];
}

describe.each(Object.keys(callableSchemas))('%s', (name) => {
  it('has a sample input that its schema accepts', () => {
    const [, validInput] = ownCentre.requests[name];

    expect(callableSchemas[name].input.safeParse(validInput).error).toBeUndefined();
  });

  it('refuses each invalid input with a named reason and no write', async () => {
    const [caller, validInput] = ownCentre.requests[name];
    const rows = listInvalidInputs(name, validInput);
    const idToken = await fetchIdToken(caller);
    const initialUpdateTimes = await readUpdateTimes();

    const outcomes = [];
    for (const [description, input] of rows) {
      const outcome = await callWithToken(idToken, name, input).then(
        () => 'success',
        (error) => error.reason ?? error.status,
      );
      outcomes.push(`${description}: ${outcome}`);
    }

    expect(outcomes).toEqual(rows.map(([description, , reason]) => `${description}: ${reason}`));
    expect(await readUpdateTimes()).toEqual(initialUpdateTimes);
  });
});
