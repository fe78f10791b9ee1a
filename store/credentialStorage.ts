import {
  deviceCredentialSchema,
  type DeviceCredential,
} from '@varco/domain/access/deviceCredential';

import type { SecureStorage } from '@/services/storage/SecureStorage';

import {
  getUserKey,
  parseVersioned,
  serializeVersioned,
  type StorageFormat,
} from './versionedStorage';

const CREDENTIAL_FORMAT: StorageFormat<DeviceCredential> = {
  version: 1,
  schema: deviceCredentialSchema,
};

function getCredentialKey(userId: string): string {
  return getUserKey(userId, 'credential');
}

/** Resolves null on a phone that `userId` has not registered. Rejects when storage is unavailable. */
export async function readCredential(
  storage: SecureStorage,
  userId: string,
): Promise<DeviceCredential | null> {
  return parseVersioned(CREDENTIAL_FORMAT, await storage.getItem(getCredentialKey(userId)));
}

export function writeCredential(
  storage: SecureStorage,
  userId: string,
  credential: DeviceCredential,
): Promise<void> {
  return storage.setItem(
    getCredentialKey(userId),
    serializeVersioned(CREDENTIAL_FORMAT, credential),
  );
}

export function removeCredential(storage: SecureStorage, userId: string): Promise<void> {
  return storage.removeItem(getCredentialKey(userId));
}
