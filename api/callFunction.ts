import {
  callableSchemas,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@varco/domain/callables';
import { httpsCallable } from 'firebase/functions';

import { awaitResponse, REQUEST_TIMEOUT_MS } from './awaitResponse';
import type { FirebaseClients } from './firebaseClients';

export async function callFunction<Name extends CallableName>(
  { functions }: FirebaseClients,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const sendRequest = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS });
  const response = await awaitResponse(sendRequest(input));
  return callableSchemas[name].output.parse(response.data);
}
