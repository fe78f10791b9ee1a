import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';

import { getEmulatorHosts } from '@/dev/emulators';
import { closeAdminClients } from '@/dev/fixtures/adminContext';

/**
 * Directs the fixtures to a new, empty project, and returns the function that deletes its
 * documents. The Functions emulator does not serve that project, so tests call the handlers.
 */
export function createIsolatedProject() {
  const projectId = `demo-isolated-${randomUUID().slice(0, 8)}`;
  initializeApp({ projectId });

  return async function deleteProject() {
    await closeAdminClients();
    const url = `http://${getEmulatorHosts().firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`projectId=${projectId}: DELETE returned ${response.status}`);
  };
}
