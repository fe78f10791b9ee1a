import type { CallableOutput } from '@varco/domain/callables';

import { getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';

/** A callable and not a client query, because rules cannot hide the `tokenHash` field. */
export async function handleListReaderTokens({
  firestore,
  caller,
}: CallableContext): Promise<CallableOutput<'listReaderTokens'>> {
  const tokens = await getCollection(firestore, 'readerTokens')
    .where('centreId', '==', caller.centreId)
    .get();
  return tokens.docs.map((token) => {
    const { issuedBy, issuedAt, lastPolledAt } = token.data();
    return {
      readerId: token.id,
      issuedBy,
      issuedAt: issuedAt.toMillis(),
      lastPolledAt: lastPolledAt?.toMillis() ?? null,
    };
  });
}
