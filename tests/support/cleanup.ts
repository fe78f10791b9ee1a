type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test, whether it passes or fails. */
export function registerCleanup(cleanup: Cleanup) {
  cleanups.push(cleanup);
}

afterEach(async () => {
  await Promise.all(cleanups.splice(0).map((runCleanup) => runCleanup()));
});
