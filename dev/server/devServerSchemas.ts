import { deviceCredentialSchema } from '@varco/domain/access/deviceCredential';
import { z } from 'zod';

/** The phone whose proxy has fixed ports, so that they can be forwarded to a device. */
export const DEFAULT_PHONE_NAME = 'default';

/** The response of `GET /environment`. */
export const devEnvironmentSchema = z.object({
  /** Changes whenever the emulators are seeded, which invalidates what a phone has stored. */
  seedId: z.string(),
  readers: z.array(
    z.object({
      bleName: z.string(),
      label: z.string(),
      token: z.string(),
      defaultRssi: z.number().nullable(),
    }),
  ),
  credentials: z.array(z.object({ userId: z.string(), credential: deviceCredentialSchema })),
});
export type DevEnvironment = z.infer<typeof devEnvironmentSchema>;
export type SimulatedReader = DevEnvironment['readers'][number];

/** The body of `PUT /network`. */
export const networkRequestSchema = z.object({
  phoneName: z.string(),
  mode: z.enum(['forward', 'refuse', 'hang']),
});
export type NetworkRequest = z.infer<typeof networkRequestSchema>;

/** The response of `PUT /network`. */
export const proxyHostsSchema = z.object({
  auth: z.string(),
  firestore: z.string(),
  functions: z.string(),
});
