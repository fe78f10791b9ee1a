import { z } from 'zod';

import { documentIdSchema, shortTextSchema } from '../common/fields';
import { credentialPacketSchema } from './credentialPacket';
import { deviceCodeSchema } from './device';
import { secretHashSchema } from './deviceCredential';
import { presenceSchema } from './presence';
import { readerSchema, readerTokenStatusSchema } from './reader';

export const accessCallables = {
  registerDevice: {
    input: z.strictObject({
      deviceCode: deviceCodeSchema,
      secretHash: secretHashSchema,
      platform: shortTextSchema,
      modelName: shortTextSchema.nullish(),
    }),
    output: z.null(),
  },
  activateDevice: { input: z.strictObject({ deviceId: documentIdSchema }), output: z.null() },
  disableDevice: { input: z.strictObject({ deviceId: documentIdSchema }), output: z.null() },
  uploadPresence: {
    input: z.strictObject({
      packet: credentialPacketSchema,
      readerId: documentIdSchema,
      result: presenceSchema.shape.result,
      method: presenceSchema.shape.method,
    }),
    output: z.null(),
  },
  /** The caller makes the id of a new reader, so a repeated request creates nothing twice. */
  saveReader: { input: readerSchema.omit({ centreId: true }).strict(), output: z.null() },
  deleteReader: { input: z.strictObject({ readerId: documentIdSchema }), output: z.null() },
  listReaderTokens: { input: z.strictObject({}), output: z.array(readerTokenStatusSchema) },
  rotateReaderToken: {
    input: z.strictObject({ readerId: documentIdSchema }),
    output: z.object({ token: z.string() }),
  },
};
