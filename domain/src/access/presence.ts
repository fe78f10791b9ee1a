import { z } from 'zod';

import { documentIdSchema, epochMsSchema } from '../common/fields';
import type { CredentialPacket } from './credentialPacket';
import { readerReplySchema } from './readerReply';

export const presenceSchema = z.object({
  id: documentIdSchema,
  memberId: documentIdSchema,
  centreId: documentIdSchema,
  deviceId: documentIdSchema,
  readerId: documentIdSchema,
  at: epochMsSchema,
  result: readerReplySchema.shape.result,
  method: z.enum(['tap', 'voice', 'headset']),
});
export type Presence = z.infer<typeof presenceSchema>;
export type PresenceMethod = Presence['method'];

/** The id derives from the packet, so a repeated upload addresses the same document. */
export function getPresenceId(packet: CredentialPacket): string {
  return `${packet.deviceCode}_${packet.nonce}`;
}
