import type { account as source } from '../en/account';

export const account: typeof source = {
  fields: {
    name: 'Nome e cognome',
    namePlaceholder: 'Come sulla tua tessera',
    email: 'E-mail',
    emailPlaceholder: 'nome@esempio.it',
    password: 'Password',
    passwordHint: 'Almeno {{limit}} caratteri',
    birthDate: 'Data di nascita',
    day: { label: 'Giorno di nascita', placeholder: 'Giorno' },
    month: { label: 'Mese di nascita', placeholder: 'Mese' },
    year: { label: 'Anno di nascita', placeholder: 'Anno' },
    centre: 'Centro',
    centrePlaceholder: 'Scegli il tuo centro',
    noCentres: 'Non c’è ancora nessun centro. Chiedi alla reception, poi riprova.',
  },
  signIn: {
    title: 'Il tuo telefono\nè il tuo badge.',
    message: 'Apri la porta, prenota le lezioni e segui i tuoi progressi con Varco.',
    forgotPassword: 'Password dimenticata?',
    submit: 'Accedi',
    register: 'Registrati',
  },
  passwordReset: {
    title: 'Nuova password',
    message:
      'Inserisci l’e-mail con cui accedi: ti invieremo un link per scegliere una nuova password.',
    submit: 'Invia il link',
    sentTitle: 'Controlla la posta',
    sentMessage:
      'Se esiste un account per {{email}}, il link è in arrivo. Guarda anche nello spam.',
    backToSignIn: 'Torna all’accesso',
    changeEmail: 'Cambia e-mail o invia di nuovo',
  },
  register: {
    title: 'Registrati',
    message: 'Il tuo centro usa questi dati per trovare la tua tessera.',
    submit: 'Crea account',
  },
  resume: {
    title: 'Ci sei quasi',
    message: 'Aggiungi i dati che servono al centro per trovare la tua tessera.',
    submit: 'Completa la registrazione',
  },
  accountCreated: 'Account creato',
  pending: {
    status: 'In attesa del tuo centro',
    title: 'Ora passa\nin reception',
    message: '{{centreName}} deve collegare questa registrazione alla tua tessera.',
    deskStep: 'Comunica il codice alla reception',
    deskStepHint: 'La pagina si aggiorna da sola',
    doorStep: 'Apri la porta con il telefono',
  },
  offline: 'Sei offline. La pagina si aggiornerà quando torna la connessione.',
  rejected: {
    status: 'Non approvata',
    title: 'La tua registrazione non è stata approvata',
    message: '{{centreName}} non ha collegato questa registrazione a una tessera.',
    deskStep: 'Pensi che sia un errore?',
    deskStepHint: 'La reception può riaprire la registrazione. Non serve un nuovo account.',
  },
  registrationCode: {
    title: 'Il tuo codice di registrazione',
    spokenLabel: 'Il tuo codice di registrazione: {{characters}}',
  },
  deviceSetup: {
    title: 'A questo telefono serve un codice',
    message:
      'Richiedi un codice e comunicalo alla reception per attivare questo telefono. Sostituisce quello mostrato su altri telefoni.',
    submit: 'Richiedi un codice',
  },
  passwordPrompt: {
    title: 'Conferma che sei tu',
    message: 'Inserisci la password di {{email}} per continuare.',
    submit: 'Continua',
  },
  signOut: {
    title: 'Vuoi uscire?',
    message: 'Non perdi nulla. Per accedere di nuovo ti servirà la password.',
    pendingMessage_one:
      '{{count}} voce non è ancora sincronizzata. Resta su questo telefono e verrà inviata al tuo prossimo accesso da qui.',
    pendingMessage_other:
      '{{count}} voci non sono ancora sincronizzate. Restano su questo telefono e verranno inviate al tuo prossimo accesso da qui.',
  },
  deletion: {
    action: 'Elimina account',
    title: 'Eliminare l’account?',
    message: {
      member:
        'Il telefono non aprirà più la porta e le prenotazioni saranno annullate. Profilo, scheda, diario, misurazioni e ingressi saranno cancellati per sempre: se vuoi una copia, esporta prima i dati.\n\nL’abbonamento al centro non viene disdetto.',
      applicant:
        'L’account e la registrazione saranno cancellati per sempre. Potrai registrarti di nuovo quando vuoi.',
      unregistered:
        'L’account sarà cancellato per sempre. Potrai registrarti di nuovo quando vuoi.',
    },
    done: 'Account eliminato',
  },
};
