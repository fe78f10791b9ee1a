import type { common as source } from '../en/common';

export const common: typeof source = {
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  done: 'Fine',
  retry: 'Riprova',
  save: 'Salva',
  seeAll: 'Vedi tutto',
  signOut: 'Esci',
  loading: 'Caricamento',
  today: 'Oggi',
  yesterday: 'Ieri',
  tomorrow: 'Domani',
  previousMonth: 'Mese precedente',
  nextMonth: 'Mese successivo',
  hourOf: '{{label}}, ore',
  minuteOf: '{{label}}, minuti',
  showPassword: 'Mostra password',
  hidePassword: 'Nascondi password',
  clearSearch: 'Cancella ricerca',
  syncStatus: { pending: 'Da inviare', refused: 'Non inviato: data o valori non validi' },
  discardDialog: {
    title: 'Scartare le modifiche?',
    message: 'I dati che hai inserito andranno persi.',
    confirm: 'Scarta',
    cancel: 'Continua a modificare',
  },
  renderError: {
    title: 'Qualcosa è andato storto',
    message: 'Varco non riesce a mostrare questa schermata. I dati salvati sono al sicuro.',
  },
};
