import { registerCleanup } from './cleanup';

/** Answers the next request to `functionName` with `createResponse` instead of the emulator. */
export function interceptNextCall(
  functionName: string,
  createResponse: (forwardRequest: () => Promise<Response>) => Promise<Response>,
) {
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    if (typeof url !== 'string' || !url.endsWith(`/${functionName}`))
      return sendRequest(url, options);
    fetchSpy.mockRestore();
    return createResponse(() => sendRequest(url, options));
  });
  registerCleanup(() => fetchSpy.mockRestore());
}

/** Lets the next request to `functionName` run on the server, and fails it on the phone. */
export function dropNextReply(functionName: string) {
  interceptNextCall(functionName, async (forwardRequest) => {
    await forwardRequest();
    throw new TypeError('Network request failed');
  });
}

export function refuseNextCall(functionName: string, reason: string) {
  const error = { status: 'FAILED_PRECONDITION', details: { reason } };
  interceptNextCall(functionName, async () => Response.json({ error }, { status: 400 }));
}
