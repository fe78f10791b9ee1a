import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { createAuthPersistence, createFirebaseClients } from '@/api/firebaseClients';
import { readFirebaseSettings } from '@/api/firebaseSettings';
import { App } from '@/App';
import { getDeviceInfo } from '@/services/deviceInfo';
import { createExpoFileExporter } from '@/services/export/expoFileExporter';
import { createExpoHeadsetTrigger } from '@/services/headset/expoHeadsetTrigger';
import { createExpoSpeechSynthesizer } from '@/services/headset/expoSpeechSynthesizer';
import { createSystemLinkSource } from '@/services/links/systemLinkSource';
import { createNetInfoNetworkMonitor } from '@/services/network/netInfoNetworkMonitor';
import { deleteCachedFile } from '@/services/photo/deleteCachedFile';
import { createExpoPhotoPicker } from '@/services/photo/expoPhotoPicker';
import { createBleReaderTransport } from '@/services/reader/bleReaderTransport';
import { createExpoSpeechRecognizer } from '@/services/speech/expoSpeechRecognizer';
import { createExpoSecureStorage } from '@/services/storage/expoSecureStorage';
import type { AppServices } from '@/sync/AppServices';

// `App` hides the splash screen once it has something to show.
void preventAutoHideAsync();

const networkMonitor = createNetInfoNetworkMonitor();
const services: AppServices = {
  firebase: createFirebaseClients(readFirebaseSettings(), createAuthPersistence(AsyncStorage)),
  deviceInfo: getDeviceInfo(),
  keyValueStorage: AsyncStorage,
  secureStorage: createExpoSecureStorage(),
  networkMonitor,
  readerTransport: createBleReaderTransport(AsyncStorage),
  speechRecognizer: createExpoSpeechRecognizer(networkMonitor),
  speechSynthesizer: createExpoSpeechSynthesizer(),
  headsetTrigger: createExpoHeadsetTrigger(),
  linkSource: createSystemLinkSource(),
  photoPicker: createExpoPhotoPicker(deleteCachedFile),
  fileExporter: createExpoFileExporter(),
};

function ProductionApp(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(ProductionApp);
