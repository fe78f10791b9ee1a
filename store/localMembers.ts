import { z } from 'zod';

import type { DeviceServices } from '@/services/DeviceServices';

import { removeCredential } from './credentialStorage';
import { createSerialQueue } from './serialQueue';
import { listKeys, removeKeys } from './storageKeys';
import { getUserKey, parseVersioned, serializeVersioned } from './versionedStorage';

const MEMBER_IDS_KEY = 'varco.localMemberIds';
const MEMBER_IDS_FORMAT = { version: 1, schema: z.array(z.string()) };

/** The members who have data on this phone. They are listed because secure storage has no index. */
export interface LocalMembers {
  listMemberIds: () => Promise<string[]>;
  addMember: (userId: string) => Promise<void>;
  /** Removes every stored value of `userId`, including those that sign-out keeps. */
  eraseMember: (userId: string) => Promise<void>;
}

export function createLocalMembers({
  keyValueStorage,
  secureStorage,
}: Pick<DeviceServices, 'keyValueStorage' | 'secureStorage'>): LocalMembers {
  const enqueueOperation = createSerialQueue();

  async function listMemberIds(): Promise<string[]> {
    return parseVersioned(MEMBER_IDS_FORMAT, await keyValueStorage.getItem(MEMBER_IDS_KEY)) ?? [];
  }

  function updateMemberIds(getNextIds: (ids: string[]) => string[]): Promise<void> {
    return enqueueOperation(async () => {
      const ids = getNextIds(await listMemberIds());
      await keyValueStorage.setItem(MEMBER_IDS_KEY, serializeVersioned(MEMBER_IDS_FORMAT, ids));
    });
  }

  return {
    listMemberIds,
    addMember: (userId) => updateMemberIds((ids) => [...new Set([...ids, userId])]),
    async eraseMember(userId) {
      const userKeys = await listKeys(keyValueStorage, getUserKey(userId, ''));
      await removeKeys(keyValueStorage, userKeys);
      await removeCredential(secureStorage, userId);
      // The id goes last, so an interrupted erasure is repeated.
      await updateMemberIds((ids) => ids.filter((id) => id !== userId));
    },
  };
}
