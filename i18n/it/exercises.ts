import type { exercises as source } from '../en/exercises';

export const exercises: typeof source = {
  muscleGroups: {
    legs: 'Gambe',
    glutes: 'Glutei',
    chest: 'Petto',
    back: 'Schiena',
    shoulders: 'Spalle',
    arms: 'Braccia',
    core: 'Addome',
    fullBody: 'Tutto il corpo',
  },
  search: {
    label: 'Cerca esercizi',
    allGroups: 'Tutti',
    noResultsTitle: 'Nessun esercizio trovato',
    noResultsMessage: 'Prova con un altro nome o gruppo muscolare.',
    showAll: 'Mostra tutti',
  },
  picker: {
    title: 'Scegli un esercizio',
    emptyMessage:
      'Gli esercizi compaiono qui quando lo staff li aggiunge alla libreria del centro.',
  },
  video: {
    play: 'Riproduci il video',
    pause: 'Metti in pausa il video',
    loading: 'Caricamento del video',
    failed: 'Il video non si è caricato',
    offline: 'Sei offline. Il video partirà quando torni in rete.',
  },
  detail: {
    title: 'Esercizio',
    missingTitle: 'Esercizio non trovato',
    missingMessage: 'Non è nella libreria del tuo centro. Chiedi al tuo istruttore.',
    cues: 'Come si esegue',
    noCues: 'Il tuo istruttore non ha aggiunto indicazioni per questo esercizio.',
    history: 'Il tuo storico',
    personalBest: 'Il tuo record · {{date}}',
    noHistoryTitle: 'Ancora nessuna serie',
    noHistoryMessage:
      'Registra questo esercizio in un allenamento per vedere qui le tue serie e il tuo record.',
  },
  library: {
    title: 'Libreria esercizi',
    add: 'Aggiungi esercizio',
    stateFilter: 'Esercizi mostrati',
    inUse: 'In uso',
    archived: 'Archiviati',
    emptyTitle: 'Ancora nessun esercizio',
    emptyMessage: 'Aggiungi un esercizio con video e indicazioni, o ripristinane uno archiviato.',
    noArchivedTitle: 'Nessun esercizio archiviato',
    noArchivedMessage: 'Apri un esercizio che non usi più per archiviarlo.',
  },
  fields: {
    name: 'Nome',
    nameExample: 'es. Squat frontale',
    muscleGroup: 'Gruppo muscolare',
    muscleGroupPlaceholder: 'Scegli un gruppo',
    videoUrl: 'Link al video',
    videoUrlExample: 'https://…/squat.mp4',
    videoUrlHint:
      'Un link diretto a un file video, ad esempio un MP4. Le pagine di YouTube non funzionano.',
    replacementVideoUrl: 'Link al video (facoltativo)',
    replacementVideoUrlHint:
      'Lascia vuoto per tenere il video di Varco, o incolla un link diretto a un file video.',
    preview: 'Anteprima del video',
    cues: 'Indicazioni (facoltative)',
    cuesPlaceholder: 'Un passaggio per riga',
  },
  editor: {
    createTitle: 'Nuovo esercizio',
    editTitle: 'Modifica esercizio',
    previewTitle: 'Anteprima',
    create: 'Aggiungi alla libreria',
    created: 'Esercizio aggiunto',
    updated: 'Esercizio salvato',
  },
  archive: {
    action: 'Archivia esercizio',
    dialogTitle: 'Archiviare {{name}}?',
    dialogMessage:
      'Nessuno potrà aggiungerlo a una scheda o a un allenamento finché non lo ripristini. Resta nelle schede e nei diari che lo contengono.',
    confirm: 'Archivia',
    done: 'Esercizio archiviato',
    notice: 'Archiviato: non si può aggiungere a schede o allenamenti.',
  },
  restore: {
    action: 'Ripristina esercizio',
    done: 'Esercizio ripristinato',
  },
};
