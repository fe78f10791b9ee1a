import type { CallableInput, CallableOutput } from '@varco/domain/callables';

import type { CallableContext } from '../common/context';
import { generateToken } from '../common/crypto';
import { saveReaderToken } from './readerTokens';

export async function handleRotateReaderToken(
  context: CallableContext,
  { readerId }: CallableInput<'rotateReaderToken'>,
): Promise<CallableOutput<'rotateReaderToken'>> {
  const token = generateToken();
  await saveReaderToken(context, readerId, token);
  return { token };
}
