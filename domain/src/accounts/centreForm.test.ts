import { centreFormSchema } from './centreForm';

const VALUES = {
  name: 'Aurora',
  timezone: 'Europe/Rome',
  bookingCancelHours: '2',
  bookingOpenDays: '7',
};

describe('centreFormSchema', () => {
  it.each([
    ['name', '  '],
    ['bookingCancelHours', ''],
    ['bookingCancelHours', '1,5'],
    ['bookingCancelHours', '169'],
    ['bookingOpenDays', '0'],
  ])('reports %s="%s" on that field', (name, text) => {
    const { error } = centreFormSchema.safeParse({ ...VALUES, [name]: text });

    expect(error.issues.map(({ path }) => path)).toEqual([[name]]);
  });
});
