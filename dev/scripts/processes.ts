import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

type Environment = Record<string, string>;

/** The child shares this process's terminal and process group, so Ctrl-C reaches it directly. */
export function startProcess(command: string, args: string[], env?: Environment): ChildProcess {
  return spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
}

/** Resolves with the exit code. After Ctrl-C it keeps waiting, so that the child can clean up. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  // Not forwarded: on a second SIGINT the Firebase CLI exits and leaves Java running.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => child.kill());
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Exits with the code that `runMain` resolves with, or prints its error and exits with 1. */
export function runScript(runMain: () => Promise<number>): void {
  runMain().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error);
      process.exit(1);
    },
  );
}
