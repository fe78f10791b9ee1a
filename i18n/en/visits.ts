export const visits = {
  recentTitle: 'Recent visits',
  historyTitle: 'Your visits',
  deletedReader: 'Deleted reader',
  status: { denied: 'Denied', pending: 'Not synced yet', refused: 'Not recorded' },
  loadError: 'Couldn’t load all your visits.',
  refreshError: 'Couldn’t update your visits. These are the ones saved on this phone.',
  offline: 'You’re offline. These are the visits saved on this phone.',
  markedDay: 'visited',
  dayCount_one: '{{count}} day at the centre',
  dayCount_other: '{{count}} days at the centre',
  monthListTitle: 'All visits',
  showMonth: 'Whole month',
  empty: {
    history: {
      title: 'No visits yet',
      message: 'Open the door with your phone and your visit will appear here.',
    },
    month: { title: 'No visits this month', message: 'Use the arrows to see another month.' },
    day: { title: 'No visits on this day', message: 'Days with a visit are marked with a dot.' },
  },
};
