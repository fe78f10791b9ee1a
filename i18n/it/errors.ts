import type { errors as source } from '../en/errors';

export const errors: typeof source = {
  accountDisabled: 'Questo account è stato disattivato. Chiedi aiuto al tuo centro.',
  cardNumberInUse: 'Un altro iscritto ha già questo numero di tessera.',
  deviceCodeInUse: 'Il codice di questo telefono è già in uso. Chiedi aiuto al tuo centro.',
  deviceDisabled: 'Questo telefono è disattivato',
  deviceLimitReached: 'Puoi registrare al massimo 10 telefoni al giorno. Riprova domani.',
  deviceNotActive: 'Questo telefono non è ancora stato attivato.',
  emailInUse: 'Esiste già un account con questa e-mail.',
  invalidCredentials: 'E-mail o password errata',
  invalidInput: 'Alcuni dati non sono validi. Controllali e riprova.',
  invalidSignature: 'Impossibile verificare il badge di questo telefono.',
  invalidStatusTransition: 'Lo stato di questo iscritto è appena cambiato. Controlla e riprova.',
  memberNotActive: 'Questa iscrizione non è attiva.',
  networkUnavailable: 'Server non raggiungibile. Controlla la connessione e riprova.',
  notFound: 'Questo elemento non esiste più.',
  permissionDenied: 'Il tuo account non può eseguire questa operazione.',
  recentSignInRequired: 'Inserisci la password per continuare.',
  registrationCodeChanged:
    'L’iscritto ha appena eseguito l’accesso da un altro telefono. Verifica il nuovo codice e riprova.',
  tooManyRequests: 'Troppi tentativi. Attendi qualche minuto e riprova.',
  unauthenticated: 'La sessione è terminata. Accedi di nuovo.',
  unknown: 'Qualcosa è andato storto. Riprova.',
  weakPassword: 'Scegli una password più sicura.',
};
