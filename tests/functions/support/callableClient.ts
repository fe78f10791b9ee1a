import { getEmulatorHosts, getFunctionUrl } from '@/dev/emulators';
import { createLogin, type Login } from '@/dev/fixtures/accountFixture';

function postJson(url: string, body: unknown, headers = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  }).then((response) => response.json());
}

function getAuthUrl(method: string) {
  const baseUrl = `http://${getEmulatorHosts().auth}/identitytoolkit.googleapis.com/v1`;
  return `${baseUrl}/accounts:${method}?key=emulator`;
}

async function sendAuthRequest(method: string, { email, password }: Login) {
  const body = await postJson(getAuthUrl(method), { email, password, returnSecureToken: true });
  if (body.error) throw new Error(`${method}: ${body.error.message}`);
  return { userId: body.localId, idToken: body.idToken };
}

/** Creates an Auth account as the app does: with no claims and no documents. */
export async function signUpAccount() {
  const login = createLogin();
  return { ...login, ...(await sendAuthRequest('signUp', login)) };
}

export async function fetchIdToken(login: Login): Promise<string> {
  return (await sendAuthRequest('signInWithPassword', login)).idToken;
}

/** The emulator's tokens are unsigned, so a test can set `auth_time` instead of waiting. */
export async function fetchAgedIdToken(login: Login, signInAgeSeconds: number) {
  const [header, payload] = (await fetchIdToken(login)).split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  claims.auth_time -= signInAgeSeconds;
  // The password must be as old, or the sign-in would count as revoked.
  const changes = { localId: claims.sub, validSince: String(claims.auth_time) };
  await postJson(getAuthUrl('update'), changes, { Authorization: 'Bearer owner' });
  return `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

/** Rejects with an error that has the response's `status`, `message` and `details.reason`. */
export async function callWithToken(idToken: string | null, name: string, data: unknown) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  const { result, error } = await postJson(getFunctionUrl(name), { data }, headers);
  if (!error) return result;
  throw Object.assign(new Error(error.message), {
    status: error.status,
    reason: error.details?.reason,
  });
}

export async function callAsAccount(login: Login, name: string, data: unknown) {
  return callWithToken(await fetchIdToken(login), name, data);
}

export async function expectRefusal(request: Promise<unknown>, reason: string) {
  await expect(request).rejects.toHaveProperty('reason', reason);
}

/** Returns, sorted, `success` or the refusal reason for each request. */
export async function collectOutcomes(requests: Promise<unknown>[]) {
  const results = await Promise.allSettled(requests);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'success' : result.reason.reason))
    .sort();
}
