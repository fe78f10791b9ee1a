import type { CredentialPacket } from '@varco/domain/access/credentialPacket';
import type { ReaderReply } from '@varco/domain/access/readerReply';

import {
  ReaderTransportError,
  type BluetoothStatus,
  type ReaderTransport,
  type ScanObserver,
  type TransportFailure,
} from '@/services/reader/ReaderTransport';

const ADVERTISING_INTERVAL_MS = 500;

/** A `FakeReader`, or a test's own reader with a scripted reply. */
export interface FakePeripheral {
  bleName: string;
  verifyPacket(packet: CredentialPacket): ReaderReply | Promise<ReaderReply>;
}

/** A Bluetooth adapter and the readers around it. A reader's `peripheralId` is its `bleName`. */
export class FakeReaderTransport implements ReaderTransport {
  /** Every call of `sendPacket`, including those that failed. */
  readonly sentPackets: { bleName: string; packet: CredentialPacket }[] = [];
  /** The argument of every call of `openSettings`. */
  readonly openedSettings: BluetoothStatus[] = [];
  /** What the user answers to the system's permission prompt. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  /** When set, `sendPacket` rejects with this failure. */
  sendFailure: TransportFailure | null = null;
  /** The largest random deviation of an advertisement from its reader's RSSI. */
  jitterDbm = 0;
  /** How long `sendPacket` takes. */
  latencyMs = 0;
  /** Receives every change of status, including the result of `requestPermission`. */
  onStatusChange?: (status: BluetoothStatus) => void;

  private readonly observers = new Set<ScanObserver>();
  private readonly readersByBleName = new Map<string, FakePeripheral>();
  private readonly rssiByBleName = new Map<string, number>();

  constructor(private status: BluetoothStatus = 'ready') {}

  addReader(reader: FakePeripheral, rssi: number | null): void {
    this.readersByBleName.set(reader.bleName, reader);
    this.setRssi(reader.bleName, rssi);
  }

  /** An `rssi` of null takes the reader out of range. */
  setRssi(bleName: string, rssi: number | null): void {
    if (rssi === null) this.rssiByBleName.delete(bleName);
    else this.rssiByBleName.set(bleName, rssi);
    this.observers.forEach((observer) => this.emitAdvertisements(observer));
  }

  setStatus(status: BluetoothStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.onStatusChange?.(status);
    this.observers.forEach((observer) => this.emitStatus(observer));
  }

  startScan(observer: ScanObserver): () => void {
    this.observers.add(observer);
    this.emitStatus(observer);
    const timer = setInterval(() => this.emitAdvertisements(observer), ADVERTISING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      this.observers.delete(observer);
    };
  }

  async requestPermission(): Promise<void> {
    if (this.status !== 'permissionUndetermined') return;
    this.setStatus(this.permissionAnswer === 'granted' ? 'ready' : 'permissionDenied');
  }

  async openSettings(status: BluetoothStatus): Promise<void> {
    this.openedSettings.push(status);
  }

  async sendPacket(bleName: string, packet: CredentialPacket): Promise<ReaderReply> {
    this.sentPackets.push({ bleName, packet });
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    const reader = this.readersByBleName.get(bleName);
    if (!reader || !this.rssiByBleName.has(bleName) || this.status !== 'ready') {
      const message = `bleName=${bleName}, status=${this.status}: reader is unreachable`;
      throw new ReaderTransportError('connectionFailed', message);
    }
    if (this.sendFailure) {
      const message = `bleName=${bleName}: simulated failure ${this.sendFailure}`;
      throw new ReaderTransportError(this.sendFailure, message);
    }
    return reader.verifyPacket(packet);
  }

  private emitStatus(observer: ScanObserver): void {
    observer.onStatusChange(this.status);
    this.emitAdvertisements(observer);
  }

  private emitAdvertisements(observer: ScanObserver): void {
    if (this.status !== 'ready') return;
    this.rssiByBleName.forEach((rssi, bleName) => {
      const jitter = Math.round((Math.random() * 2 - 1) * this.jitterDbm);
      observer.onAdvertisement({ peripheralId: bleName, bleName, rssi: rssi + jitter });
    });
  }
}
