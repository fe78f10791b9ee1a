import type { visits as source } from '../en/visits';

export const visits: typeof source = {
  recentTitle: 'Ultimi ingressi',
  historyTitle: 'I tuoi ingressi',
  deletedReader: 'Lettore eliminato',
  status: { denied: 'Negato', pending: 'Da inviare', refused: 'Non registrato' },
  loadError: 'Impossibile caricare tutti gli ingressi.',
  refreshError: 'Impossibile aggiornare gli ingressi. Vedi quelli salvati sul telefono.',
  offline: 'Sei offline. Vedi gli ingressi salvati sul telefono.',
  markedDay: 'con ingressi',
  dayCount_one: '{{count}} giorno al centro',
  dayCount_other: '{{count}} giorni al centro',
  monthListTitle: 'Tutti gli ingressi',
  showMonth: 'Tutto il mese',
  empty: {
    history: {
      title: 'Ancora nessun ingresso',
      message: 'Apri la porta con il telefono e il tuo ingresso comparirà qui.',
    },
    month: {
      title: 'Nessun ingresso in questo mese',
      message: 'Usa le frecce per vedere un altro mese.',
    },
    day: {
      title: 'Nessun ingresso in questo giorno',
      message: 'I giorni con un ingresso hanno un puntino.',
    },
  },
};
