/** The translation groups that have the keys which the history components read. */
export type HistoryKeyPrefix = 'visits' | 'diary';
