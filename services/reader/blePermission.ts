import { PermissionsAndroid, type Permission } from 'react-native';

import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { getPermissionGroup } from './permissionGroup';

/** The permission belongs to the installation, so its key has no user id. */
const STORAGE_KEY_PREFIX = 'bluetoothPermission';

interface BlePermission {
  /** Resolves null when `BleManager` may be constructed. Shows no prompt. */
  getBlockingStatus(): Promise<'permissionUndetermined' | 'permissionDenied' | null>;
  requestPermission(): Promise<void>;
}

export function createBlePermission(storage: KeyValueStorage): BlePermission {
  switch (getPermissionGroup()) {
    case 'bluetooth':
      return createIosPermission(storage);
    case 'nearbyDevices':
      return createAndroidPermission(storage, [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ]);
    case 'location':
      return createAndroidPermission(storage, ['android.permission.ACCESS_FINE_LOCATION']);
  }
}

/**
 * iOS prompts when `BleManager` is first constructed, and the library cannot read the permission
 * before that. Construction therefore waits for a request; the manager then reports the answer.
 */
function createIosPermission(storage: KeyValueStorage): BlePermission {
  const requestedFlag = createStoredFlag(storage, 'requested');
  return {
    getBlockingStatus: async () =>
      (await requestedFlag.getValue()) ? null : 'permissionUndetermined',
    requestPermission: () => requestedFlag.setValue(true),
  };
}

/** `PermissionsAndroid.check` is false both before the prompt and after a denial, so denials are stored. */
function createAndroidPermission(
  storage: KeyValueStorage,
  permissions: Permission[],
): BlePermission {
  const deniedFlag = createStoredFlag(storage, 'denied');

  async function hasPermissions(): Promise<boolean> {
    const grants = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
    return grants.every(Boolean);
  }

  return {
    async getBlockingStatus() {
      if (await hasPermissions()) {
        // A grant can expire ("Only this time"), after which Android prompts again.
        await deniedFlag.setValue(false);
        return null;
      }
      return (await deniedFlag.getValue()) ? 'permissionDenied' : 'permissionUndetermined';
    },
    async requestPermission() {
      await PermissionsAndroid.requestMultiple(permissions);
      await deniedFlag.setValue(!(await hasPermissions()));
    },
  };
}

interface StoredFlag {
  getValue(): Promise<boolean>;
  setValue(isSet: boolean): Promise<void>;
}

/** Storage errors are ignored: a lost flag repeats the request, but must never block entry. */
function createStoredFlag(storage: KeyValueStorage, flagName: string): StoredFlag {
  const key = `${STORAGE_KEY_PREFIX}.${flagName}`;
  let cachedValue = storage.getItem(key).then(
    (text) => text === 'true',
    () => false,
  );
  return {
    getValue: () => cachedValue,
    async setValue(isSet) {
      if ((await cachedValue) === isSet) return;
      cachedValue = Promise.resolve(isSet);
      await storage.setItem(key, String(isSet)).catch(() => undefined);
    },
  };
}
