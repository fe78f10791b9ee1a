import type { headset as source } from '../en/headset';

export const headset: typeof source = {
  sectionTitle: 'A mani libere',
  voice: { title: 'Comandi vocali' },
  microphoneDenied: {
    message: 'Varco non ti sente. Consenti l’uso del microfono per i comandi vocali.',
    openSettings: 'Impostazioni',
  },
  trigger: {
    title: 'Avvio dalle cuffie',
    introduction:
      'Dai un comando vocale senza toccare il telefono. La porta si apre solo quando lo dici tu e Varco ti legge l’esito.',
    off: { title: 'Disattivato', description: 'Solo i pulsanti del Badge.' },
    button: {
      title: 'Tasto delle cuffie',
      description: 'Premi play/pausa e parla. Finché è attivo, la musica resta in pausa.',
    },
    assistant: {
      title: 'Assistente vocale',
      description: 'Chiedi all’assistente di aprire Varco e parla.',
    },
  },
  instructions: {
    button: {
      title: 'Come funziona',
      first: 'Apri il Badge quando arrivi, poi metti via il telefono.',
      second: 'Alla porta, premi play/pausa e di’ “apri la porta”.',
      third: 'Il tasto torna alla tua musica appena entri, o dopo {{minutes}} minuti.',
    },
    ios: {
      title: 'Configura Siri',
      first: 'Nell’app Comandi Rapidi, crea un comando con l’azione “Apri URL”.',
      second: 'Inserisci il link qui sotto e chiama il comando “Porta palestra”.',
      third: 'Di’ “Siri, porta palestra”. Quando Varco si apre, di’ “apri la porta”.',
    },
    android: {
      title: 'Configura l’assistente',
      first: 'Nell’app dell’assistente o delle routine, crea la routine “Porta palestra”.',
      second: 'Aggiungi un’azione che apra il link qui sotto.',
      third: 'Chiedi “porta palestra”. Quando Varco si apre, di’ “apri la porta”.',
    },
    linkHint: 'Tieni premuto il link per copiarlo.',
    unlockHint: 'Il telefono potrebbe chiederti di sbloccarlo prima di aprire Varco.',
  },
  status: {
    active: 'Tasto cuffie attivo',
    activeHint: 'Fino alle {{time}} o all’ingresso',
    inactive: 'Tasto cuffie spento',
    inactiveHint: 'Se lo avvii, la musica va in pausa',
    stop: 'Ferma',
    stopLabel: 'Ferma il tasto delle cuffie',
    start: 'Avvia',
    startLabel: 'Avvia il tasto delle cuffie',
    failed: 'Tasto delle cuffie non disponibile',
    failedHint: 'Forse una chiamata o un’altra app sta usando l’audio.',
    lockScreenHint: 'Premi pausa e di’ “apri la porta”',
  },
  entryUnavailable: 'Varco ora non può aprire la porta. Controlla il telefono.',
  link: {
    disabled: 'L’assistente vocale è disattivato',
    disabledHint: 'Sceglilo nel Profilo, in Avvio dalle cuffie.',
  },
};
