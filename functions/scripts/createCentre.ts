import { parseArgs } from 'node:util';

import { centreSchema, languageSchema } from '@varco/domain/accounts/centre';
import { emailSchema } from '@varco/domain/common/fields';
import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { createCentre } from '../src/centres/createCentre';
import { createServerContext } from '../src/common/context';
import { parseInput } from '../src/common/parseInput';

const USAGE = `Usage: npm run centre:create -- --project <id> --name <centre name> \\
         --timezone <IANA zone, such as Europe/Rome> --language <en|it> --staff-email <address>

--language is the language of the starter exercises.
Uses application default credentials, or the emulators when both FIRESTORE_EMULATOR_HOST and
FIREBASE_AUTH_EMULATOR_HOST are set.`;

const optionsSchema = z.object({
  project: z.string().trim().min(1),
  name: centreSchema.shape.name,
  timezone: centreSchema.shape.timezone,
  language: languageSchema,
  'staff-email': emailSchema,
});

function configureEmulators(): void {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  // With only one, half of the writes would reach the real project.
  if (Boolean(FIRESTORE_EMULATOR_HOST) !== Boolean(FIREBASE_AUTH_EMULATOR_HOST)) {
    throw new Error('FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST: set both or neither');
  }
  // The emulators need no credentials, so the SDK must not query a metadata server for them.
  if (FIRESTORE_EMULATOR_HOST) process.env.METADATA_SERVER_DETECTION = 'none';
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      name: { type: 'string' },
      timezone: { type: 'string' },
      language: { type: 'string' },
      'staff-email': { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const { project, 'staff-email': staffEmail, ...fields } = parseInput(optionsSchema, values);
  configureEmulators();

  const context = createServerContext(initializeApp({ projectId: project }));
  const { centreId } = await createCentre(context, { ...fields, staffEmail });
  console.log(
    `Created "${fields.name}" (centreId=${centreId}) with the staff account ${staffEmail}.`,
  );
  console.log('Set its password with "Forgot password" in the app, or with this link:');
  console.log(await context.auth.generatePasswordResetLink(staffEmail));
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  console.error(`\n${USAGE}`);
  process.exitCode = 1;
});
