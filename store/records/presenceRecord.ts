import {
  credentialPacketSchema,
  type CredentialPacket,
} from '@varco/domain/access/credentialPacket';
import { getPresenceId, presenceSchema, type Presence } from '@varco/domain/access/presence';
import type { Member } from '@varco/domain/accounts/member';
import { SECOND_MS } from '@varco/domain/common/calendar';
import type { z } from 'zod';

export const presenceRecordSchema = presenceSchema.extend({
  /** The proof that the server verifies. Absent once the presence is uploaded. */
  packet: credentialPacketSchema.optional(),
});
export type PresenceRecord = z.infer<typeof presenceRecordSchema>;

interface PresenceDetails extends Pick<Presence, 'readerId' | 'result' | 'method'> {
  packet: CredentialPacket;
  member: Pick<Member, 'id' | 'centreId'>;
}

export function createPresenceRecord(details: PresenceDetails): PresenceRecord {
  const { packet, member, readerId, result, method } = details;
  return {
    id: getPresenceId(packet),
    memberId: member.id,
    centreId: member.centreId,
    deviceId: packet.deviceCode,
    readerId,
    at: packet.ts * SECOND_MS,
    result,
    method,
    packet,
  };
}
