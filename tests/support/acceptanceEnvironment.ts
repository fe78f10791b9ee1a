import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import { closeAdminClients } from '@/dev/fixtures/adminContext';

// `findBy*` and `waitFor` wait for the emulators, which start a function's process on demand.
configure({ asyncUtilTimeout: 30_000 });

// Firestore logs each lost connection as an error, and tests cut the connection on purpose.
setLogLevel('silent');

// Listeners and scans update the app at any moment, so React cannot require `act` around updates.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// On a phone, timers end with the process. Here those of Auth and TanStack Query outlive a closed
// app by minutes, and would keep Jest from exiting.
const setReferencedTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...parameters) => setReferencedTimeout(...parameters).unref();

afterAll(closeAdminClients);
