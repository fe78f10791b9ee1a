import { seedEmulators } from '../seed/seedEmulators';
import {
  TEST_LOGIN_DESCRIPTIONS,
  TEST_LOGIN_NAMES,
  TEST_LOGINS,
  TEST_PASSWORD,
} from '../seed/testLogins';
import { startDevServer } from '../server/devServer';
import { startFinalizeBookingsTimer } from './finalizeBookingsTimer';
import { runScript, startProcess, waitForExit } from './processes';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8081);
/** This computer's address on the local network, for a phone that cannot reach its loopback. */
const lanHostname = process.env.PREVIEW_HOST;
const hostname = lanHostname ?? '127.0.0.1';
const previewUrl = `http://localhost:${previewPort}`;

function getHost(portOffset: number): string {
  return `${hostname}:${previewPort + portOffset}`;
}

function printInstructions(): void {
  console.log(`\nPreview: ${previewUrl}\n\nTest logins, with the password ${TEST_PASSWORD}:`);
  for (const name of TEST_LOGIN_NAMES) {
    console.log(`  ${TEST_LOGINS[name].padEnd(24)}${TEST_LOGIN_DESCRIPTIONS[name]}`);
  }
  console.log('\nThe blue bar on the right edge of the app opens the dev panel.\n');
}

function runMetro(devServerHost: string): Promise<number> {
  const hostOption = lanHostname ? '--lan' : '--localhost';
  const args = ['expo', 'start', 'dev', '--dev-client', hostOption, `--port=${previewPort}`];
  const expoCli = startProcess('npx', args, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_PUBLIC_DEV_SERVER_URL: `http://${devServerHost}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
  });
  return waitForExit(expoCli);
}

runScript(async () => {
  console.log('Seeding the emulators…');
  const devServerHost = getHost(1);
  await startDevServer({
    seed: await seedEmulators(),
    host: devServerHost,
    defaultPhoneHosts: { auth: getHost(2), firestore: getHost(3), functions: getHost(4) },
    allowedOrigins: [previewUrl, `http://${getHost(0)}`],
  });
  startFinalizeBookingsTimer();
  printInstructions();
  return runMetro(devServerHost);
});
