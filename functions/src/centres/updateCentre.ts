import type { CallableInput } from '@varco/domain/callables';

import { getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { setDocument } from '../common/setDocument';

export async function handleUpdateCentre(
  { firestore, caller }: CallableContext,
  settings: CallableInput<'updateCentre'>,
): Promise<null> {
  await setDocument(getCollection(firestore, 'centres').doc(caller.centreId), settings);
  return null;
}
