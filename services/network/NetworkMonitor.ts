export interface NetworkMonitor {
  /** False only when the platform reports no connection. True does not imply a reachable server. */
  isConnected: () => boolean;
  /** Calls `listener` whenever `isConnected` changes. Returns the function that removes it. */
  addListener: (listener: (isConnected: boolean) => void) => () => void;
}
