import { buildFunctions, runUnderEmulators } from './emulatorSuite';
import { runScript } from './processes';

runScript(async () => {
  const command = process.argv.slice(2).join(' ');
  if (command === '') throw new Error('usage: runWithEmulators.ts "<command>"');
  await buildFunctions();
  return runUnderEmulators(command, { configPath: 'firebase.test.json', logVerbosity: 'SILENT' });
});
