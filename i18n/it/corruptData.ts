import type { corruptData as source } from '../en/corruptData';

export const corruptData: typeof source = {
  presences: 'Un ingresso non ancora sincronizzato risulta danneggiato e manca dal tuo storico.',
  diaryEntries: 'Un allenamento non ancora sincronizzato risulta danneggiato. Controlla il diario.',
  measurements:
    'Una misurazione non ancora sincronizzata risulta danneggiata. Controlla le ultime.',
  diaryDraft: 'L’allenamento in corso risulta danneggiato e non può essere ripreso.',
  handsFreeSettings:
    'Le impostazioni di voce e cuffie risultano danneggiate. Reimpostale nel Profilo.',
};
