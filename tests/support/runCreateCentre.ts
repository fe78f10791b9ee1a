import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { getEmulatorHosts, PROJECT_ID } from '@/dev/emulators';

/** Runs `npm run centre:create` against the emulators. */
export function runCreateCentre({ name, timezone, language, staffEmail }) {
  const hosts = getEmulatorHosts();
  const env = {
    ...process.env,
    FIRESTORE_EMULATOR_HOST: hosts.firestore,
    FIREBASE_AUTH_EMULATOR_HOST: hosts.auth,
  };
  const options = [
    `--project=${PROJECT_ID}`,
    `--name=${name}`,
    `--timezone=${timezone}`,
    `--language=${language}`,
    `--staff-email=${staffEmail}`,
  ];
  return promisify(execFile)('npm', ['run', '--silent', 'centre:create', '--', ...options], {
    env,
  });
}
