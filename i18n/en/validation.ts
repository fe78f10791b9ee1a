/** One message for each `ValidationCode`, and for zod's built-in issues. */
export const validation = {
  required: 'Fill in this field.',
  invalidValue: 'Check this value.',
  invalidEmail: 'Enter an e-mail like you@example.com.',
  tooShort: 'Use at least {{limit, number}} characters.',
  tooLong: 'Use at most {{limit, number}} characters.',
  tooSmall: 'The minimum is {{limit, number}}.',
  tooBig: 'The maximum is {{limit, number}}.',
  invalidInteger: 'Use digits only, like 12.',
  invalidDecimal: 'Enter a number, like 12.5.',
  tooManyFractionDigits: 'Use at most {{limit, number}} decimals and no thousands separator.',
  nonexistentTime: 'The clocks go forward that night and skip this time.',
  invalidDate: 'Enter a real date, with a four-digit year.',
  dateInFuture: 'The date can’t be in the future.',
  invalidTimezone: 'Choose a time zone, such as Europe/Rome.',
  invalidCardNumber: 'Enter the letters or digits on the card.',
};
