import { z } from 'zod';

import { deviceSchema } from '../access/device';
import { readerSchema } from '../access/reader';
import { centreSchema } from './centre';
import { memberSchema } from './member';
import { userSchema } from './user';

const staffSessionSchema = z.object({
  role: z.literal('staff'),
  user: userSchema,
  centre: centreSchema,
  readers: z.array(readerSchema),
});

const memberSessionSchema = staffSessionSchema.extend({
  role: z.literal('member'),
  member: memberSchema,
  /** This phone's device, or null until it is registered. */
  device: deviceSchema.nullable(),
});
export type MemberSession = z.infer<typeof memberSessionSchema>;

/** The documents that the app needs to start, and to open the door, with no network. */
export const sessionSchema = z.discriminatedUnion('role', [
  staffSessionSchema,
  memberSessionSchema,
]);
export type Session = z.infer<typeof sessionSchema>;

/** A Firebase Auth account. It has no `User` document until its registration is complete. */
export interface Account {
  id: string;
  email: string;
}
