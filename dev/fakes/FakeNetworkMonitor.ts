import type { NetworkMonitor } from '@/services/network/NetworkMonitor';

type ConnectionListener = (isConnected: boolean) => void;

/** Sets only what the platform reports. A `NetworkProxy` cuts the traffic itself. */
export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<ConnectionListener>();

  constructor(private hasConnection = true) {}

  isConnected = (): boolean => this.hasConnection;

  addListener = (listener: ConnectionListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setConnected(isConnected: boolean): void {
    if (isConnected === this.hasConnection) return;
    this.hasConnection = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
