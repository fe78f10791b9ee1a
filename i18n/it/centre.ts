import type { centre as source } from '../en/centre';

export const centre: typeof source = {
  managementTitle: 'Gestione',
  accountTitle: 'Account',
  presences: {
    title: 'Ingressi di oggi',
    live: 'Live',
    emptyTitle: 'Nessun ingresso oggi',
    emptyMessage: 'Chi entra compare subito qui.',
    methods: { tap: 'Tocco', voice: 'Voce', headset: 'Cuffie' },
  },
  settings: {
    title: 'Impostazioni',
    summary: 'Nome, fuso e prenotazioni',
    name: 'Nome del centro',
    bookingTitle: 'Prenotazione delle lezioni',
    openDays: 'Le prenotazioni aprono',
    openDaysUnit: 'giorni prima',
    cancelHours: 'Si può disdire fino a',
    cancelHoursUnit: 'ore prima',
    bookingHint:
      'Le modifiche valgono anche per le lezioni già in orario. Le prenotazioni esistenti restano valide.',
    saved: 'Impostazioni salvate',
  },
  timezone: {
    label: 'Fuso orario',
    search: 'Cerca una città, in inglese',
    selected: 'Scelto',
    emptyTitle: 'Nessun fuso orario trovato',
    emptyMessage: 'Prova con il nome inglese della capitale o della città più grande, come Rome.',
    changeWarning:
      'Lezioni e ingressi saranno mostrati nel nuovo fuso, quindi gli orari possono cambiare. Controllali dopo aver salvato.',
  },
  readers: {
    title: 'Lettori',
    detailTitle: 'Lettore',
    count_one: '{{count}} lettore',
    count_other: '{{count}} lettori',
    warningCount_one: '{{count}} da controllare',
    warningCount_other: '{{count}} da controllare',
    addFirst: 'Aggiungi il primo lettore',
    add: 'Aggiungi lettore',
    actions: 'Azioni per il lettore',
    emptyTitle: 'Ancora nessun lettore',
    emptyMessage: 'Aggiungi ogni porta, tornello o timbratore da usare con il telefono.',
    lastPoll: 'Lista scaricata: {{time}}',
    kinds: { door: 'Porta', turnstile: 'Tornello', clock: 'Timbratore' },
  },
  health: {
    noToken: {
      label: 'Senza token',
      message: 'Al lettore serve un token per scaricare la lista di chi può entrare.',
    },
    neverPolled: {
      label: 'Non ancora connesso',
      message:
        'Il lettore non ha ancora scaricato la lista con il suo token. Inserisci token e indirizzo nel lettore.',
    },
    stale: {
      label: 'Lista non aggiornata',
      message:
        'Da qui i nuovi iscritti non entrano e i telefoni disattivati potrebbero ancora aprire. Controlla alimentazione e connessione.',
    },
    current: {
      label: 'Aggiornato',
      message: 'Il lettore scarica regolarmente la lista di chi può entrare.',
    },
  },
  readerEditor: {
    createTitle: 'Nuovo lettore',
    editTitle: 'Modifica lettore',
    kind: 'Tipo di lettore',
    label: 'Nome mostrato nell’app',
    labelExample: 'es. Ingresso principale',
    bleName: 'Nome Bluetooth',
    bleNameExample: 'es. VARCO-MAIN',
    bleNameHint:
      'I telefoni riconoscono il lettore dal nome Bluetooth. Scrivilo esattamente come è impostato nel lettore, maiuscole comprese.',
    updated: 'Lettore salvato',
  },
  readerDeletion: {
    action: 'Elimina lettore',
    title: 'Eliminare {{label}}?',
    message:
      'Non si potrà più aprire dall’app e il suo token smetterà di funzionare. Gli ingressi passati restano.',
    done: 'Lettore eliminato',
  },
  token: {
    issue: 'Genera token',
    replace: 'Sostituisci token',
    replaceTitle: 'Sostituire il token?',
    replaceMessage:
      'Il token attuale smette subito di funzionare. {{label}} non saprà di nuovi iscritti o telefoni disattivati finché non inserisci quello nuovo.',
    title: 'Token per {{label}}',
    hint: 'Lo vedi solo ora. È come una chiave: dallo solo a chi installa il lettore.',
    fields: { token: 'Token', accessListUrl: 'Indirizzo della lista accessi' },
    share: 'Condividi',
    shareFailed: 'Impossibile condividere. Seleziona il testo e copialo.',
    hide: 'L’ho salvato',
    leaveTitle: 'Hai salvato il token?',
    leaveMessage: 'Non potrai più vederlo. Se lo perdi, dovrai sostituirlo.',
    leave: 'Sì, torna indietro',
  },
  staff: {
    title: 'Account dello staff',
    summary: 'Aggiungi o rimuovi colleghi',
    ownAccount: 'Il tuo account',
    accessHint:
      'Ogni account dello staff può gestire iscritti, lezioni, schede, lettori e gli altri account. Solo un collega può rimuovere il tuo.',
    add: 'Aggiungi collega',
    email: 'E-mail del collega',
    emailExample: 'nome@esempio.it',
    addHint:
      'Riceverà un’e-mail per scegliere la password e avrà i tuoi stessi permessi. Usa un indirizzo che non ha già un account Varco.',
    submit: 'Aggiungi e invia e-mail',
    added: 'Account aggiunto',
    actions: 'Azioni per {{email}}',
    resend: 'Reinvia l’e-mail per la password',
    emailSent: 'E-mail inviata',
    emailHint: '{{email}} può scegliere la password dal link inviato.',
    emailFailed: 'L’e-mail per la password non è partita. Reinviala dal menu dell’account.',
  },
  staffRemoval: {
    action: 'Rimuovi account',
    title: 'Rimuovere l’account?',
    message: '{{email}} perderà subito l’accesso.',
    revokedTokens_one:
      'Il token che ha generato per {{labels}} smetterà di funzionare. Generane uno nuovo per tenere aggiornato il lettore.',
    revokedTokens_other:
      'I token che ha generato per questi lettori smetteranno di funzionare: {{labels}}. Generane di nuovi per tenerli aggiornati.',
    done: 'Account rimosso',
  },
};
