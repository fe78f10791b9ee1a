import {
  callableSchemas,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@varco/domain/callables';
import { httpsCallable } from 'firebase/functions';

import { signOutIfRevoked } from './auth';
import { awaitResponse, REQUEST_TIMEOUT_MS } from './awaitResponse';
import { getFailureReason } from './BackendError';
import type { FirebaseClients } from './firebaseClients';

export async function callFunction<Name extends CallableName>(
  firebase: FirebaseClients,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const sendRequest = httpsCallable(firebase.functions, name, { timeout: REQUEST_TIMEOUT_MS });
  try {
    const response = await awaitResponse(sendRequest(input));
    return callableSchemas[name].output.parse(response.data);
  } catch (error) {
    if (getFailureReason(error) === 'unauthenticated') void signOutIfRevoked(firebase);
    throw error;
  }
}
