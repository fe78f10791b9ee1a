import type { timetable as source } from '../en/timetable';

export const timetable: typeof source = {
  addLesson: 'Aggiungi lezione',
  occupancy: '{{bookedCount}}/{{capacity}} prenotati',
  roomConflict: 'Sala occupata',
  emptyWeekMessage: 'Aggiungi una lezione e ripetila ogni settimana.',
  emptyDayMessage: 'Aggiungine una o scegli un altro giorno.',
  editor: {
    createTitle: 'Nuova lezione',
    editTitle: 'Modifica lezione',
    duplicateTitle: 'Duplica lezione',
    add: 'Aggiungi all’orario',
    bookedMembers_one: '{{count}} iscritto ha prenotato questa lezione.',
    bookedMembers_other: '{{count}} iscritti hanno prenotato questa lezione.',
    pastStart: 'Questo orario è già passato, quindi la lezione non è prenotabile.',
  },
  fields: {
    title: 'Titolo',
    titleExample: 'es. Pilates',
    instructor: 'Istruttore',
    room: 'Sala',
    capacity: 'Posti',
    duration: 'Durata',
    durationUnit: 'min',
    date: 'Data',
    time: 'Ora di inizio',
  },
  repeat: {
    label: 'Ripeti',
    never: 'Non si ripete',
    weekly: 'Per {{weekCount}} settimane',
    summary: '{{weekCount}} lezioni, una a settimana. Ultima lezione: {{lastDate}}.',
  },
  roomCheck: {
    conflict: '{{room}} è già in uso: {{title}}, {{date}}, ore {{time}}.',
    otherConflicts_one: 'Si sovrappone anche {{count}} altra lezione.',
    otherConflicts_other: 'Si sovrappongono anche altre {{count}} lezioni.',
    failed: 'Impossibile verificare se la sala è libera.',
  },
  confirm: {
    affected_one: 'La modifica riguarda {{count}} iscritto',
    affected_other: 'La modifica riguarda {{count}} iscritti',
    moved: 'Chi ha prenotato mantiene il posto e trova un avviso con il nuovo orario in Lezioni.',
    changed: 'Chi ha prenotato mantiene il posto e vede i nuovi dettagli in Lezioni, senza avviso.',
    roomInUse: 'Condividere la sala?',
    saveAnyway: 'Salva comunque',
  },
  result: {
    created_one: '{{count}} lezione aggiunta',
    created_other: '{{count}} lezioni aggiunte',
    updated: 'Lezione aggiornata',
    weekCountKept:
      'Un tentativo precedente era già stato salvato, quindi il numero di settimane non è cambiato. Le altre modifiche sono salvate.',
  },
};
