import type { CredentialPacket } from '@varco/domain/access/credentialPacket';
import type { ReaderReply } from '@varco/domain/access/readerReply';

export type BluetoothStatus =
  | 'ready'
  | 'poweredOff'
  | 'unsupported'
  | 'permissionUndetermined'
  | 'permissionDenied'
  | 'locationDisabled';

export interface ReaderAdvertisement {
  /** The platform's address of the peripheral, for `sendPacket`. */
  peripheralId: string;
  bleName: string;
  rssi: number;
}

export interface ScanObserver {
  onAdvertisement: (advertisement: ReaderAdvertisement) => void;
  /** Receives the initial status and every later change. A status may be repeated. */
  onStatusChange: (status: BluetoothStatus) => void;
}

export type TransportFailure = 'connectionFailed' | 'timeout' | 'invalidReply';

export class ReaderTransportError extends Error {
  constructor(
    readonly failure: TransportFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The link to the door readers. A reader maker's protocol replaces the implementation alone. */
export interface ReaderTransport {
  /**
   * Reports the Bluetooth status and, while it is `ready`, every advertisement. Shows no system
   * prompt. Returns the function that stops the scan.
   */
  startScan(observer: ScanObserver): () => void;
  /** Shows the system's permission prompt. A running scan reports the resulting status. */
  requestPermission(): Promise<void>;
  /** Opens the system settings page on which the user can resolve `status`. */
  openSettings(status: BluetoothStatus): Promise<void>;
  /** Writes `packet` once and resolves with the reply. Rejects with `ReaderTransportError`. */
  sendPacket(peripheralId: string, packet: CredentialPacket): Promise<ReaderReply>;
}
