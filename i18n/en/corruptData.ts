export const corruptData = {
  presences: 'A visit on this phone was damaged before it synced, so it isn’t in your history.',
  diaryEntries: 'A workout on this phone was damaged before it synced. Check your diary.',
  measurements: 'A measurement on this phone was damaged before it synced. Check your latest ones.',
  diaryDraft: 'Your workout in progress was damaged and can’t be resumed.',
  handsFreeSettings: 'Your voice and headset settings were damaged. Set them again in Profile.',
};
