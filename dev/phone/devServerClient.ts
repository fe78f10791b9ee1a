import type { EmulatorHosts } from '../emulators';
import {
  devEnvironmentSchema,
  proxyHostsSchema,
  type DevEnvironment,
  type NetworkRequest,
} from '../server/devServerSchemas';

const DEV_SERVER_URL = process.env.EXPO_PUBLIC_DEV_SERVER_URL;

export const ACCESS_LIST_URL = `${DEV_SERVER_URL}/accessList`;

async function fetchJson(path: string, options?: RequestInit): Promise<unknown> {
  const response = await fetch(`${DEV_SERVER_URL}${path}`, options);
  if (!response.ok)
    throw new Error(`path=${path}: HTTP ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function fetchEnvironment(): Promise<DevEnvironment> {
  return devEnvironmentSchema.parse(await fetchJson('/environment'));
}

/** Returns the addresses of the phone's proxy. */
export async function setProxyMode(request: NetworkRequest): Promise<EmulatorHosts> {
  const options = { method: 'PUT', body: JSON.stringify(request) };
  return proxyHostsSchema.parse(await fetchJson('/network', options));
}
