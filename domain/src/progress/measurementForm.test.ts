import { measurementSchema } from './measurement';
import {
  createMeasurementFormSchema,
  getBlankFormValues,
  getEditFormValues,
} from './measurementForm';

const TODAY = '2027-01-10';
const schema = createMeasurementFormSchema(TODAY);

function parseForm(values) {
  return schema.safeParse({ ...getBlankFormValues(TODAY), weightKg: '80', ...values });
}

function listIssues(values) {
  const issues = parseForm(values).error?.issues ?? [];
  return issues.map(({ path, code, params }) => `${path}: ${params?.validationCode ?? code}`);
}

describe('typed weight', () => {
  it.each(['93,5', '93.5', ' 93.5 '])('reads "%s" as 93.5', (weightKg) => {
    expect(parseForm({ weightKg }).data.weightKg).toBe(93.5);
  });

  it.each(['9 3', '1e2', '80kg5', '-80'])('refuses "%s" on its field alone', (weightKg) => {
    expect(listIssues({ weightKg, fatMassKg: '16' })).toEqual(['weightKg: invalidDecimal']);
  });

  it('is required', () => {
    expect(listIssues({ weightKg: '' })).toEqual(['weightKg: invalid_type']);
  });
});

describe('limits', () => {
  it.each([{ weightKg: '20' }, { weightKg: '300' }, { bodyFatPct: '2' }, { bodyFatPct: '70' }])(
    'accepts %j',
    (values) => {
      expect(listIssues(values)).toEqual([]);
    },
  );

  it.each([
    [{ weightKg: '19.99' }, 'weightKg: too_small'],
    [{ weightKg: '300.01' }, 'weightKg: too_big'],
    [{ bodyFatPct: '1.9' }, 'bodyFatPct: too_small'],
    [{ bodyFatPct: '70.1' }, 'bodyFatPct: too_big'],
    [{ muscleMassKg: '0' }, 'muscleMassKg: too_small'],
    [{ date: '2027-01-11' }, 'date: dateInFuture'],
  ])('refuses %j', (values, expectedIssue) => {
    expect(listIssues(values)).toEqual([expectedIssue]);
  });

  it('produces the content of a valid stored measurement', () => {
    const recordFields = { id: 'a', memberId: 'b', updatedAt: 1, isDeleted: false };
    const record = { ...recordFields, ...parseForm({ fatMassKg: '16' }).data };

    expect(measurementSchema.parse(record)).toEqual(record);
  });
});

describe('muscle and fat mass', () => {
  it('reports a sum above the weight on both fields', () => {
    expect(listIssues({ muscleMassKg: '50', fatMassKg: '30.01' })).toEqual([
      'muscleMassKg: massSumExceedsWeight',
      'fatMassKg: massSumExceedsWeight',
    ]);
  });

  it('accepts a sum that exceeds the weight only in floating point', () => {
    expect(listIssues({ weightKg: '60.4', muscleMassKg: '40.1', fatMassKg: '20.3' })).toEqual([]);
  });

  it.each(['muscleMassKg', 'fatMassKg'])('reports %s alone above the weight', (field) => {
    expect(listIssues({ [field]: '81' })).toEqual([`${field}: massExceedsWeight`]);
  });

  it('does not compare with an invalid weight', () => {
    expect(listIssues({ weightKg: '8', muscleMassKg: '30' })).toEqual(['weightKg: too_small']);
  });
});

describe('body fat', () => {
  it.each([
    ['16', '80', 20],
    ['15.2', '64.4', 23.6],
    ['16.04', '80', 20.1],
  ])('derives %s kg of %s kg as %d', (fatMassKg, weightKg, bodyFatPct) => {
    expect(parseForm({ fatMassKg, weightKg }).data).toMatchObject({
      bodyFatPct,
      isBodyFatDerived: true,
    });
  });

  it('stays null without a fat mass', () => {
    expect(parseForm({}).data.bodyFatPct).toBeNull();
  });

  it.each(['1', '60'])('reports the value derived from %s kg on the fat mass', (fatMassKg) => {
    expect(listIssues({ fatMassKg })).toEqual(['fatMassKg: derivedBodyFatOutOfRange']);
  });
});

describe('editing', () => {
  function editMeasurement(originalValues, changes) {
    return parseForm({ ...getEditFormValues(parseForm(originalValues).data, 'it'), ...changes })
      .data;
  }

  it.each([
    [{ weightKg: '64' }, 25],
    [{ fatMassKg: '12' }, 15],
    [{ fatMassKg: '' }, null],
  ])('recomputes a derived body fat after %j', (changes, expectedPct) => {
    expect(editMeasurement({ fatMassKg: '16' }, changes).bodyFatPct).toBe(expectedPct);
  });

  it('keeps a typed body fat', () => {
    const edited = editMeasurement({ fatMassKg: '16', bodyFatPct: '21.25' }, { weightKg: '64' });

    expect(edited).toMatchObject({ bodyFatPct: 21.25, isBodyFatDerived: false });
  });
});
