import { z } from 'zod';

import { deviceCodeSchema } from './device';
import { secretHashSchema } from './deviceCredential';

/** One response of `getAccessList`. An entry whose `secretHash` is null revokes its device. */
export const accessListPageSchema = z.object({
  entries: z.array(
    z.object({ deviceCode: deviceCodeSchema, secretHash: secretHashSchema.nullable() }),
  ),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type AccessListPage = z.infer<typeof accessListPageSchema>;
