import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/services/DeviceServices';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { writeCredential } from '@/store/credentialStorage';

import { FakeSecureStorage } from '../fakes/FakeSecureStorage';
import type { DevEnvironment } from '../server/devServerSchemas';
import { PrefixedStorage } from './PrefixedStorage';

const SEED_ID_KEY = 'seedId';
const IS_INITIALIZED_KEY = 'isInitialized';

interface PhoneStorage extends Pick<DeviceServices, 'keyValueStorage' | 'secureStorage'> {
  /** Not visible to the app. */
  devStorage: KeyValueStorage;
}

/** The accounts of an earlier seed no longer exist. This also clears Auth's persisted user. */
async function clearStaleData(seedId: string): Promise<void> {
  if ((await AsyncStorage.getItem(SEED_ID_KEY)) === seedId) return;
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  await AsyncStorage.setItem(SEED_ID_KEY, seedId);
}

/** On first use the phone receives every seeded credential, so a test login needs no activation. */
export async function openPhoneStorage(
  phoneName: string,
  { seedId, credentials }: DevEnvironment,
): Promise<PhoneStorage> {
  await clearStaleData(seedId);
  const keyValueStorage = new PrefixedStorage(AsyncStorage, `${phoneName}/app/`);
  const devStorage = new PrefixedStorage(AsyncStorage, `${phoneName}/dev/`);
  const secureStorage = new FakeSecureStorage(devStorage);

  if ((await devStorage.getItem(IS_INITIALIZED_KEY)) === null) {
    await Promise.all(
      credentials.map(({ userId, credential }) =>
        writeCredential(secureStorage, userId, credential),
      ),
    );
    await devStorage.setItem(IS_INITIALIZED_KEY, 'true');
  }
  return { keyValueStorage, secureStorage, devStorage };
}
