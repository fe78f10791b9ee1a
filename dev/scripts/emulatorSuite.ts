import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { z } from 'zod';

import { PROJECT_ID } from '../emulators';
import { startProcess, waitForExit } from './processes';

export const BUILD_FUNCTIONS_ARGS = ['run', 'build', '--silent', '--workspace', 'functions'];

const firebaseConfigSchema = z.object({
  emulators: z.object({ functions: z.object({ host: z.string(), port: z.number() }) }),
});

export async function buildFunctions(): Promise<void> {
  const exitCode = await waitForExit(startProcess('npm', BUILD_FUNCTIONS_ARGS));
  if (exitCode !== 0) throw new Error(`the functions build exited with code ${exitCode}`);
}

interface EmulatorOptions {
  configPath: string;
  /** `QUIET` prints what the functions log. `SILENT` leaves that in firebase-debug.log. */
  logVerbosity: 'QUIET' | 'SILENT';
}

/** Starts the emulators of `configPath`, runs `command`, stops them, and returns the exit code. */
export async function runUnderEmulators(
  command: string,
  { configPath, logVerbosity }: EmulatorOptions,
): Promise<number> {
  const config = firebaseConfigSchema.parse(JSON.parse(await readFile(configPath, 'utf8')));
  const { host, port } = config.emulators.functions;
  const args = [
    'emulators:exec',
    `--config=${configPath}`,
    `--project=${PROJECT_ID}`,
    '--only=auth,firestore,functions',
    `--log-verbosity=${logVerbosity}`,
    command,
  ];
  const firebaseCli = startProcess('firebase', args, {
    // The CLI exports the hosts of Auth and Firestore, but not this one.
    FUNCTIONS_EMULATOR_HOST: `${host}:${port}`,
    // With the default limit, some of 50 parallel calls never complete.
    FUNCTIONS_EMULATOR_PARALLEL: '8',
    // In seconds. A busy machine exceeds the default of 10.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // The CLI passes its environment on to the functions' processes.
    NODE_OPTIONS: `--require ${JSON.stringify(resolve('dev/retryClosedTransactions.js'))}`,
    // Stops Google's client libraries from probing for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
  });
  return waitForExit(firebaseCli);
}
