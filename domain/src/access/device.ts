import { z } from 'zod';

import { documentIdSchema, epochMsSchema } from '../common/fields';

export const deviceCodeSchema = z.uuid().lowercase();

export const deviceSchema = z.object({
  /** Equal to `deviceCode`. */
  id: documentIdSchema,
  memberId: documentIdSchema,
  centreId: documentIdSchema,
  deviceCode: deviceCodeSchema,
  /** The path of the `credentials` document, which no client can read. */
  secretRef: z.string(),
  platform: z.string(),
  modelName: z.string().nullable(),
  state: z.enum(['pending', 'active', 'disabled']),
  createdAt: epochMsSchema,
  activatedAt: epochMsSchema.nullable(),
  disabledAt: epochMsSchema.nullable(),
});
export type Device = z.infer<typeof deviceSchema>;
export type DeviceState = Device['state'];
