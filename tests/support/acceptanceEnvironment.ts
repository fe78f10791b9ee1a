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

// React captures a stack for each element that it creates. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

afterAll(closeAdminClients);
