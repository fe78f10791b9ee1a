import { BackendError } from './BackendError';

export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Rejects with `networkUnavailable` unless `request` settles within `REQUEST_TIMEOUT_MS`. The SDKs'
 * own timeouts are longer, and start only after Auth has supplied a token.
 */
export function awaitResponse<Response>(request: Promise<Response>): Promise<Response> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new BackendError('networkUnavailable', `no response within ${REQUEST_TIMEOUT_MS} ms`));
    }, REQUEST_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
