import type { progress as source } from '../en/progress';

export const progress: typeof source = {
  title: 'Progressi',
  lastMeasured: 'Ultima misurazione: {{date}}',
  addMeasurement: 'Aggiungi misurazione',
  range: 'Periodo',
  rangeOption: '{{monthCount}} mesi',
  metricSelector: 'Misura nel grafico',
  metrics: {
    weightKg: 'Peso',
    muscleMassKg: 'Massa muscolare',
    fatMassKg: 'Massa grassa',
    bodyFatPct: 'Grasso corporeo',
  },
  notMeasured: 'nessun valore',
  change: 'variazione {{change}}',
  loadError: 'Impossibile caricare tutti i tuoi progressi.',
  refreshError: 'Impossibile cercare dati più recenti.',
  offline: 'Sei offline. Ciò che aggiungi resta sul telefono e si sincronizza più tardi.',
  empty: {
    title: 'Scopri come cambia il tuo corpo',
    message: 'Inizia dal peso di oggi. Se le conosci, aggiungi anche massa muscolare e grassa.',
    action: 'Aggiungi il tuo peso',
  },
  notLoaded: {
    title: 'Storico non caricato',
    message: 'Puoi comunque aggiungere una misurazione: si sincronizza più tardi.',
    action: 'Nuova misurazione',
  },
  chart: {
    changeSince: '{{amount}} da {{month}}',
    percentagePoints: '{{value}} punti',
    noChangeSince: 'Stabile da {{month}}',
    summary_one: 'Grafico {{name}}, un punto: {{last}}.',
    summary_other: 'Grafico {{name}}, {{count}} punti: da {{first}} a {{last}}.',
    emptyRange:
      'Nessun valore negli ultimi {{monthCount}} mesi. Aggiungi una misurazione per riprendere.',
    neverMeasured: 'Inserisci questo valore nella prossima misurazione per vederne il grafico.',
  },
  weekly: {
    thisWeek: 'Questa settimana',
    notLoaded: 'Dati non caricati',
    expandHint: 'Mostra tutte le settimane del periodo',
    previousWeek: 'Settimana precedente',
    nextWeek: 'Settimana successiva',
    visits: {
      title: 'Presenze settimanali',
      value_one: '{{count}} presenza',
      value_other: '{{count}} presenze',
      summary:
        'In media {{average, number(maximumFractionDigits: 1)}} a settimana su {{weekCount}} settimane. Ogni giorno al centro vale una presenza.',
    },
    volume: {
      title: 'Volume settimanale',
      value: '{{count, number}} kg',
      summary:
        'In media {{average, number(maximumFractionDigits: 0)}} kg a settimana su {{weekCount}} settimane. Il volume è la somma di ripetizioni × carico delle tue serie.',
    },
  },
  list: {
    title: 'Misurazioni',
    muscleMassKg: 'Muscoli {{value}}',
    fatMassKg: 'Grasso {{value}}',
    bodyFatPct: '{{value}}\u00a0di\u00a0grasso',
  },
  form: {
    editTitle: 'Modifica misurazione',
    date: 'Data',
    weightKg: 'Peso',
    muscleMassKg: 'Massa muscolare (facoltativa)',
    fatMassKg: 'Massa grassa (facoltativa)',
    bodyFatPct: 'Grasso corporeo (facoltativo)',
    bodyFatHint: 'Calcolato dalla massa grassa',
    derivedBodyFat: '{{value}} (dalla massa grassa)',
    saved: 'Misurazione salvata',
  },
  deletion: {
    action: 'Elimina misurazione',
    title: 'Eliminare la misurazione?',
    message:
      'La misurazione ({{weight}}, {{date}}) sparirà dai tuoi grafici. Non potrai recuperarla.',
    confirm: 'Elimina',
    deleted: 'Misurazione eliminata',
  },
};
