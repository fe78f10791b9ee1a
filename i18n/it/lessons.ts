import type { lessons as source } from '../en/lessons';

export const lessons: typeof source = {
  previousWeek: 'Settimana precedente',
  nextWeek: 'Settimana successiva',
  weekDays: 'Giorni della settimana',
  hasBooking: 'Hai una prenotazione',
  duration: '{{minutes}} min',
  remainingCapacity_one: '{{count}} posto libero',
  remainingCapacity_other: '{{count}} posti liberi',
  occupancy: 'Posti occupati: {{bookedCount}} su {{capacity}}',
  filter: { label: 'Lezioni da mostrare', all: 'Tutte le lezioni', booked: 'Le mie prenotazioni' },
  status: {
    booked: 'Prenotata',
    started: 'Iniziata',
    ended: 'Terminata',
    cancelled: 'Annullata',
    attended: 'Presente',
    noShow: 'Assente',
  },
  hint: {
    cancelDeadline: 'Disdici entro {{dateTime}}',
    cancelWindowClosed: 'Non si può più disdire',
    bookingNotOpen: 'Prenotabile da {{dateTime}}',
    bookingOverlap: 'Si sovrappone a {{title}} delle {{time}}',
    memberNotActive: 'Chiedi alla reception di riattivare la tua iscrizione',
  },
  refusal: {
    lessonFull: 'Se qualcuno disdice, il posto compare subito qui.',
    cancelWindowClosed_one: 'Puoi disdire fino a {{count}} ora prima dell’inizio.',
    cancelWindowClosed_other: 'Puoi disdire fino a {{count}} ore prima dell’inizio.',
  },
  book: {
    label: 'Prenota',
    accessibilityLabel: 'Prenota {{title}} delle {{time}}',
    success: 'Hai prenotato {{title}}',
    dialogTitle: 'Prenotare {{title}}?',
    dialogMessage: 'Manca poco all’inizio, quindi non potrai disdire questa prenotazione.',
    decline: 'Non ora',
  },
  cancel: {
    label: 'Disdici',
    accessibilityLabel: 'Disdici {{title}} delle {{time}}',
    success: 'Prenotazione disdetta',
    dialogTitle: 'Disdire la prenotazione?',
    dialogMessage: 'Il tuo posto a {{title}}, {{dateTime}}, tornerà libero per qualcun altro.',
    confirm: 'Disdici prenotazione',
    keep: 'Mantieni prenotazione',
  },
  notice: {
    cancelled: 'Il tuo centro ha annullato {{title}} di {{previousDateTime}}.',
    moved: 'Il tuo centro ha spostato {{title}} da {{previousDateTime}} a {{dateTime}}.',
  },
  emptyWeek: {
    title: 'Nessuna lezione questa settimana.',
    message: 'Le lezioni compaiono qui appena il tuo centro le aggiunge.',
  },
  emptyDay: {
    title: 'Nessuna lezione in questo giorno',
    message: 'Scegli un altro giorno per vedere le lezioni in programma.',
  },
  emptyBookings: {
    title: 'Nessuna prenotazione questa settimana',
    message: 'Le lezioni che prenoti compaiono qui.',
    action: 'Scopri le lezioni',
  },
  nextBooking: 'La tua prossima lezione',
  laterBooking: 'Vai alla prenotazione di {{date}}',
};
