import type { badge as source } from '../en/badge';

export const badge: typeof source = {
  greeting: 'Ciao, {{name}}',
  cardNumber: 'Tessera {{cardNumber}}',
  open: 'Apri',
  active: 'Attivo',
  worksOffline: 'Anche offline',
  disabled: 'Disattivato',
  tapHint: 'Tocca Apri per entrare',
  sendingHint: 'Tieni il telefono vicino al lettore',
  searchTitle: 'Nessun lettore vicino',
  searchHint: 'Avvicinati all’ingresso',
  readers: {
    title: 'Lettori nelle vicinanze',
    searching: 'Ricerca dei lettori…',
    searchingHint: 'Compaiono quando ti avvicini',
    nearest: 'Più vicino',
    unregistered: 'Non è del tuo centro',
    outOfRange: 'Troppo lontano',
    rssi: '−{{magnitude}} dBm',
    signalLevel: 'Segnale {{level}} su {{maxLevel}}',
  },
  availability: {
    activationPending: {
      title: 'In attesa del tuo centro',
      message: 'Comunica alla reception il codice qui sotto per attivare questo telefono.',
    },
    memberSuspended: {
      title: 'La tua iscrizione è sospesa',
      message:
        'Rivolgiti alla reception. Il badge torna a funzionare appena l’iscrizione è riattivata.',
    },
    deviceDisabled: {
      title: 'Questo telefono è disattivato',
      message: 'Non apre più la porta. Richiedi un codice qui sotto.',
    },
  },
  bluetooth: {
    requestPermission: 'Continua',
    openSettings: 'Apri le impostazioni',
    permissionUndetermined: {
      title: 'Apri la porta con il telefono',
      message:
        'Varco usa il Bluetooth per trovare i lettori del tuo centro. Il telefono ti chiederà il permesso.',
    },
    permissionDenied: {
      title: 'Consenti il Bluetooth',
      message: 'Varco usa il Bluetooth per trovare i lettori del tuo centro e aprire la porta.',
    },
    poweredOff: {
      title: 'Attiva il Bluetooth',
      message: 'Il badge è pronto appena il Bluetooth è attivo.',
    },
    locationDisabled: {
      title: 'Attiva la posizione',
      message:
        'Questa versione di Android trova i lettori Bluetooth solo con la posizione attiva. Varco non rileva mai dove ti trovi.',
    },
    unsupported: {
      title: 'Bluetooth non disponibile',
      message:
        'Questo telefono non può comunicare con i lettori. Per entrare chiedi alla reception.',
    },
    permissionGroupHint: {
      nearbyDevices: 'Su Android il permesso si chiama “Dispositivi nelle vicinanze”.',
      location:
        'In questa versione di Android è il permesso “Posizione”. Varco non rileva mai dove ti trovi.',
    },
  },
  result: {
    granted: 'Aperto',
    denied: 'Accesso negato',
    noReader: 'Nessun lettore',
    noReaderHint: 'Avvicinati all’ingresso e riprova.',
    failed: '{{reader}} non risponde',
    presenceUnsaved: 'Non è stato possibile salvare questo ingresso sul telefono.',
    denialReason: {
      unknownDevice:
        'Il lettore non riconosce questo telefono. Se è stato appena attivato riprova tra poco, altrimenti chiedi alla reception.',
      invalidSignature:
        'Il lettore non è riuscito a verificare questo telefono. Chiedi alla reception.',
      clockSkew:
        'L’ora del telefono non coincide con quella del lettore. Imposta data e ora automatiche e riprova.',
      nonceReused: 'Il lettore aveva già ricevuto questa richiesta. Tocca di nuovo Apri.',
      unspecified: 'Il lettore non ha consentito l’ingresso. Chiedi alla reception.',
    },
    failure: {
      connectionFailed: 'Connessione non riuscita. Avvicinati e riprova.',
      timeout: 'Il lettore ha impiegato troppo tempo. Se la porta è ancora chiusa, riprova.',
      invalidReply: 'La risposta non era leggibile. Riprova o chiedi alla reception.',
    },
  },
};
