import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import {
  Animated,
  FlatList,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  RefreshControl,
  ScrollView,
  TextInput,
} from 'react-native';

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

// React Native loads a component on first access. With an empty Jest cache, transpiling these
// during the first render would block the event loop for longer than the app's request timeout.
void [
  Animated.View,
  FlatList,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  RefreshControl,
  ScrollView,
  TextInput,
];

afterAll(closeAdminClients);
