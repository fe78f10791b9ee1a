import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, type ReactElement } from 'react';
import { LogBox } from 'react-native';

import { DevApp } from './DevApp';
import { createDevPhone } from './phone/devPhone';
import { readLaunchOptions } from './phone/launchOptions';

// Firestore logs this error whenever it is offline, and LogBox would cover the tab bar with it.
LogBox.ignoreLogs(['Could not reach Cloud Firestore backend']);

const launchOptions = readLaunchOptions();
const pendingPhone = createDevPhone(launchOptions).then((phone) => {
  // Browser tests and the JavaScript console control the fakes through this global.
  Object.assign(globalThis, { varcoDev: phone });
  return phone;
});

function DevRoot(): ReactElement {
  return (
    <Suspense>
      <DevApp pendingPhone={pendingPhone} hasPanel={launchOptions.hasPanel} />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
