import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../common/context';
import type { HttpRequest, HttpResponse } from '../common/http';
import { cursorSchema } from './accessListCursor';
import { readAccessListPage } from './readAccessListPage';
import { findReaderToken, recordPoll } from './readerTokens';

export async function handleGetAccessList(
  context: ServerContext,
  request: HttpRequest,
  response: HttpResponse,
): Promise<void> {
  // The entries are signing keys, so no intermediary may store them.
  response.set('Cache-Control', 'no-store');
  if (request.method !== 'GET') {
    response.set('Allow', 'GET');
    response.status(405).json({ error: `method=${request.method}: expected GET` });
    return;
  }

  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const readerToken = token ? await findReaderToken(context, token) : null;
  if (!readerToken) {
    response.set('WWW-Authenticate', 'Bearer');
    response.status(401).json({ error: 'Authorization: expected Bearer and a current token' });
    return;
  }

  const cursor = cursorSchema.safeParse(request.query.cursor).data;
  if (!cursor) {
    response.status(400).json({ error: 'cursor: expected the cursor of an earlier response' });
    return;
  }

  const page = await readAccessListPage(context, readerToken.data().centreId, cursor);
  // The poll time is informational, so a failed write must not withhold a revocation.
  await recordPoll(context, readerToken).catch((error: unknown) => {
    logger.warn(`readerId=${readerToken.id}: failed to write lastPolledAt`, error);
  });
  response.json(page);
}
