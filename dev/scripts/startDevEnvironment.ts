import { spawn } from 'node:child_process';

import { BUILD_FUNCTIONS_ARGS, buildFunctions, runUnderEmulators } from './emulatorSuite';
import { runScript } from './processes';

runScript(async () => {
  await buildFunctions();
  // esbuild stops watching when its stdin closes, which happens when this process exits.
  spawn('npm', [...BUILD_FUNCTIONS_ARGS, '--', '--watch'], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  console.log('Starting the Firebase emulators…');
  return runUnderEmulators('tsx dev/scripts/startPreview.ts', {
    configPath: 'firebase.json',
    logVerbosity: 'QUIET',
  });
});
