import type { voice as source } from '../en/voice';

export const voice: typeof source = {
  button: 'Comando vocale',
  sheetTitle: 'In ascolto',
  listening: 'Ti ascolto…',
  transcript: '“{{transcript}}…”',
  badgeHint: 'Tocca o di’ “{{openDoor}}”',
  commandHint: 'Di’ “{{openDoor}}” o “{{clockIn}}”',
  unrecognized: 'Comando non riconosciuto',
  silence: 'Non ho sentito nulla',
  activation: {
    title: 'Attivare i comandi vocali?',
    message:
      'Tocca il microfono e di’ “{{openDoor}}” o “{{clockIn}}”. Varco ascolta solo quando lo chiedi e non conserva l’audio. Il telefono può inviare ciò che dici al suo servizio vocale.',
    confirm: 'Attiva',
    decline: 'Non ora',
  },
  failure: {
    permissionDenied: {
      title: 'Serve il tuo permesso',
      message: 'Consenti a Varco di ascoltarti nelle impostazioni del telefono, oppure tocca Apri.',
    },
    network: {
      title: 'Per la voce serve la rete',
      message: 'Tocca Apri: funziona anche offline.',
    },
    unavailable: {
      title: 'Comandi vocali non disponibili',
      message:
        'Controlla che la dettatura sia attiva nelle impostazioni del telefono, oppure tocca Apri.',
    },
    languageUnsupported: {
      title: 'Lingua non disponibile',
      message: 'Aggiungila alla dettatura nelle impostazioni del telefono, oppure tocca Apri.',
    },
    interrupted: {
      title: 'Ascolto interrotto',
      message: 'Forse un’altra app sta usando il microfono. Riprova o tocca Apri.',
    },
  },
};
