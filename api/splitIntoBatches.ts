/** Firestore's limit for the values of an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

/** Splits `ids` so that each batch fits one `in` filter. */
export function splitIntoBatches(ids: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < ids.length; index += MAX_IDS_PER_QUERY) {
    batches.push(ids.slice(index, index + MAX_IDS_PER_QUERY));
  }
  return batches;
}
