import { Platform } from 'react-native';
import { BleErrorCode, ScanMode, State } from 'react-native-ble-plx';

import {
  PACKET_CHARACTERISTIC_UUID,
  READER_SERVICE_UUID,
  REPLY_CHARACTERISTIC_UUID,
} from '@/services/reader/bleProtocol';

const DEFAULT_MTU = 23;
const IOS_MTU = 185;
const ATT_HEADER_BYTE_COUNT = 3;

export function createBleError(errorCode) {
  return Object.assign(new Error(`errorCode=${errorCode}`), { errorCode });
}

/** The part of `BleManager` that the transport uses, with one reader at the other end. */
export class FakeBleManager {
  adapterState = State.PoweredOn;
  isLocationEnabled = true;
  stateListeners = new Set();
  scanListeners = new Set();
  scanStartTimes = [];
  rejectedScanCount = 0;

  readerMaxMtu = 517;
  connectFailureCount = 0;
  connectAttemptCount = 0;
  isConnected = false;
  replyListeners = new Set();
  writtenValues = [];
  /** The reader's behaviour. The write settles as this does. */
  handleWrite = async () => this.notifyReply('{"result":"granted"}');

  private mtu = DEFAULT_MTU;
  private isDiscovered = false;
  private reportsDuplicates = false;
  private reportedIds = new Set();

  setAdapterState(state) {
    this.adapterState = state;
    this.stateListeners.forEach((listener) => listener(state));
  }

  emitAdvertisement(fields = {}) {
    const device = { id: 'peripheral-1', localName: 'DOOR-1', name: null, rssi: -60, ...fields };
    if (this.reportedIds.has(device.id) && !this.reportsDuplicates) return;
    this.reportedIds.add(device.id);
    this.scanListeners.forEach((listener) => listener(null, device));
  }

  emitScanError(errorCode) {
    this.scanListeners.forEach((listener) => listener(createBleError(errorCode), null));
  }

  notifyReply(data) {
    const value = this.truncateToMtu(Buffer.from(data)).toString('base64');
    this.replyListeners.forEach((listener) => listener(null, { value }));
  }

  dropConnection() {
    this.isConnected = false;
    const error = createBleError(BleErrorCode.DeviceDisconnected);
    this.replyListeners.forEach((listener) => listener(error, null));
  }

  onStateChange(listener, emitCurrentState) {
    this.stateListeners.add(listener);
    void Promise.resolve().then(() => {
      if (emitCurrentState && this.stateListeners.has(listener)) listener(this.adapterState);
    });
    return { remove: () => this.stateListeners.delete(listener) };
  }

  async startDeviceScan(serviceUuids, options, listener) {
    if (!serviceUuids.includes(READER_SERVICE_UUID)) return;
    const errorCode = this.getScanStartErrorCode();
    if (errorCode !== null) {
      this.rejectedScanCount += 1;
      void Promise.resolve().then(() => listener(createBleError(errorCode), null));
      return;
    }
    this.scanListeners.add(listener);
    this.scanStartTimes.push(Date.now());
    this.reportedIds.clear();
    this.reportsDuplicates =
      Platform.OS === 'ios' ? options.allowDuplicates : options.scanMode === ScanMode.LowLatency;
  }

  /** As in the library, only the most recent scan is stopped. */
  async stopDeviceScan() {
    this.scanListeners.delete([...this.scanListeners].at(-1));
  }

  async connectToDevice(_peripheralId, { requestMTU = DEFAULT_MTU }) {
    this.connectAttemptCount += 1;
    if (this.connectAttemptCount <= this.connectFailureCount) {
      throw createBleError(BleErrorCode.DeviceDisconnected);
    }
    this.isConnected = true;
    this.isDiscovered = false;
    this.mtu = Math.min(Platform.OS === 'ios' ? IOS_MTU : requestMTU, this.readerMaxMtu);
  }

  async cancelDeviceConnection() {
    if (!this.isConnected) throw createBleError(BleErrorCode.DeviceNotConnected);
    this.isConnected = false;
  }

  async discoverAllServicesAndCharacteristicsForDevice() {
    this.isDiscovered = true;
  }

  monitorCharacteristicForDevice(_peripheralId, serviceUuid, characteristicUuid, listener) {
    this.assertCharacteristic(serviceUuid, characteristicUuid, REPLY_CHARACTERISTIC_UUID);
    this.replyListeners.add(listener);
    return {
      remove: () => {
        this.replyListeners.delete(listener);
        listener(createBleError(BleErrorCode.OperationCancelled), null);
      },
    };
  }

  async writeCharacteristicWithResponseForDevice(
    _peripheralId,
    serviceUuid,
    characteristicUuid,
    value,
  ) {
    this.assertCharacteristic(serviceUuid, characteristicUuid, PACKET_CHARACTERISTIC_UUID);
    this.writtenValues.push(this.truncateToMtu(Buffer.from(value, 'base64')).toString());
    await this.handleWrite();
  }

  private getScanStartErrorCode() {
    if (!this.isLocationEnabled) return BleErrorCode.LocationServicesDisabled;
    const recentStartCount = this.scanStartTimes.filter(
      (time) => Date.now() - time <= 30_000,
    ).length;
    return Platform.OS === 'android' && recentStartCount >= 5 ? BleErrorCode.ScanStartFailed : null;
  }

  private assertCharacteristic(serviceUuid, characteristicUuid, expectedUuid) {
    if (!this.isDiscovered) throw createBleError(BleErrorCode.ServicesNotDiscovered);
    if (serviceUuid !== READER_SERVICE_UUID || characteristicUuid !== expectedUuid) {
      throw createBleError(BleErrorCode.CharacteristicNotFound);
    }
  }

  private truncateToMtu(bytes) {
    return bytes.subarray(0, this.mtu - ATT_HEADER_BYTE_COUNT);
  }
}
