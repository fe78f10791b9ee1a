import {
  callableSchemas,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@varco/domain/callables';
import type { RefusalReason } from '@varco/domain/refusalReason';
import { getApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';

import { assertTokenNotRevoked } from './authAccounts';
import type { Authorizer } from './authorization';
import { createServerContext, type CallableContext } from './context';
import { parseInput } from './parseInput';
import { RefusalError } from './RefusalError';

/** Every other reason describes the state of a document, and is sent as `failed-precondition`. */
const ERROR_CODES_BY_REASON: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  invalidInput: 'invalid-argument',
  invalidSignature: 'invalid-argument',
  notFound: 'not-found',
  emailInUse: 'already-exists',
  cardNumberInUse: 'already-exists',
  deviceCodeInUse: 'already-exists',
  bleNameInUse: 'already-exists',
  deviceLimitReached: 'resource-exhausted',
};

function convertToHttpsError(name: CallableName, error: unknown): HttpsError {
  if (error instanceof RefusalError) {
    const code = ERROR_CODES_BY_REASON[error.reason] ?? 'failed-precondition';
    return new HttpsError(code, error.message, { reason: error.reason });
  }
  logger.error(`function=${name}: unexpected error`, error);
  // Not the default `internal`, which the client SDK also reports for a network failure.
  return new HttpsError('unknown', `function=${name}: unexpected error`);
}

/** Returns a callable that checks the caller, then the input schema of `name`, then runs the handler. */
export function defineCallable<Name extends CallableName, CallerType>(
  name: Name,
  authorizeCaller: Authorizer<CallerType>,
  handleRequest: (
    context: CallableContext<CallerType>,
    input: CallableInput<Name>,
  ) => Promise<CallableOutput<Name>>,
  options: CallableOptions<unknown> = {},
): CallableFunction<unknown, Promise<CallableOutput<Name>>> {
  return onCall<unknown, Promise<CallableOutput<Name>>>(options, async (request) => {
    try {
      if (!request.auth) throw new RefusalError('unauthenticated', 'the request has no ID token');
      const context = createServerContext(getApp());
      await assertTokenNotRevoked(context, request.auth.token);
      const caller = await authorizeCaller(context, request.auth.token);
      const input = parseInput(callableSchemas[name].input, request.data);
      return await handleRequest({ ...context, caller }, input);
    } catch (error) {
      throw convertToHttpsError(name, error);
    }
  });
}
