import type { Centre } from '@varco/domain/accounts/centre';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';

export async function readCentre({ firestore }: ServerContext, centreId: string): Promise<Centre> {
  const centre = (await getCollection(firestore, 'centres').doc(centreId).get()).data();
  if (!centre) throw new RefusalError('notFound', `centreId=${centreId}: no such centre`);
  return { ...centre, id: centreId };
}
