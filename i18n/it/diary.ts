import type { diary as source } from '../en/diary';

export const diary: typeof source = {
  recentTitle: 'Diario',
  historyTitle: 'Il tuo diario',
  loadError: 'Impossibile caricare tutto il diario.',
  refreshError: 'Impossibile aggiornare il diario. Vedi gli allenamenti salvati sul telefono.',
  offline: 'Sei offline. Vedi gli allenamenti salvati sul telefono.',
  markedDay: 'con allenamento',
  dayCount_one: '{{count}} giorno di allenamento',
  dayCount_other: '{{count}} giorni di allenamento',
  monthListTitle: 'Tutti gli allenamenti',
  showMonth: 'Tutto il mese',
  empty: {
    history: {
      title: 'Ancora nessun allenamento',
      message: 'Salva un allenamento e comparirà qui.',
    },
    month: {
      title: 'Nessun allenamento in questo mese',
      message: 'Usa le frecce per vedere un altro mese.',
    },
    day: {
      title: 'Nessun allenamento in questo giorno',
      message: 'I giorni di allenamento hanno un puntino.',
    },
  },
  summary: {
    title: 'Allenamento',
    saved: 'Allenamento salvato',
    praise: 'Ottimo lavoro. Uno in più nel tuo diario.',
    newBestCount_one: 'Ottimo lavoro. Hai un nuovo record!',
    newBestCount_other: 'Ottimo lavoro. Hai {{count}} nuovi record!',
    volume: 'Volume',
    sets: 'Serie',
    exercises: 'Esercizi',
    note: 'Nota',
    setNumber: 'Serie {{setNumber}}',
    edit: 'Modifica allenamento',
    delete: 'Elimina allenamento',
    refused:
      'Il server non ha accettato questo allenamento, che resta solo sul telefono. {{reason}}',
    missing: {
      title: 'Questo allenamento è stato eliminato',
      message: 'Non è più nel tuo diario.',
    },
  },
  deleteDialog: {
    title: 'Eliminare questo allenamento?',
    message:
      'Le sue serie spariranno dal diario, dai record e dai progressi. Non potrai recuperarlo.',
    confirm: 'Elimina',
  },
  deleted: 'Allenamento eliminato',
};
