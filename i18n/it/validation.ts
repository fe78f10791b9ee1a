import type { validation as source } from '../en/validation';

export const validation: typeof source = {
  required: 'Compila questo campo.',
  invalidValue: 'Controlla questo valore.',
  invalidEmail: 'Inserisci un’e-mail come nome@esempio.it.',
  tooShort: 'Usa almeno {{limit, number}} caratteri.',
  tooLong: 'Usa al massimo {{limit, number}} caratteri.',
  tooSmall: 'Il minimo è {{limit, number}}.',
  tooBig: 'Il massimo è {{limit, number}}.',
  emptyDay: 'Ogni giorno deve avere almeno un esercizio.',
  invalidReps: 'Inserisci da 1 a 1000, un intervallo come 8-12 o “max”.',
  invalidInteger: 'Usa solo cifre, ad esempio 12.',
  invalidDecimal: 'Inserisci un numero, ad esempio 12,5.',
  tooManyFractionDigits: 'Usa al massimo {{limit, number}} decimali, senza separare le migliaia.',
  nonexistentTime: 'Quella notte scatta l’ora legale e questo orario non esiste.',
  invalidDate: 'Inserisci una data reale, con l’anno a quattro cifre.',
  dateInFuture: 'La data non può essere nel futuro.',
  massExceedsWeight: 'Questa massa non può superare il tuo peso.',
  massSumExceedsWeight: 'Muscoli e grasso insieme fanno {{sum, number}} kg, più del tuo peso.',
  derivedBodyFatOutOfRange:
    'Con questa massa grassa il grasso corporeo risulta {{bodyFatPct, number}}%: deve essere tra 2 e 70%.',
  invalidTimezone: 'Scegli un fuso orario, ad esempio Europe/Rome.',
  invalidHttpsUrl: 'Inserisci un link completo che inizi con https://',
  tooManySets: 'Un giorno può avere al massimo {{limit, number}} serie.',
  invalidCharacter: 'Rimuovi l’emoji o il simbolo incompleto.',
  invalidCardNumber: 'Inserisci le lettere o le cifre della tessera.',
};
