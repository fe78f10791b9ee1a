import type { FileExporter } from './export/FileExporter';
import type { HeadsetTrigger } from './headset/HeadsetTrigger';
import type { SpeechSynthesizer } from './headset/SpeechSynthesizer';
import type { LinkSource } from './links/LinkSource';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { PhotoPicker } from './photo/PhotoPicker';
import type { ReaderTransport } from './reader/ReaderTransport';
import type { SpeechRecognizer } from './speech/SpeechRecognizer';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SecureStorage } from './storage/SecureStorage';

export interface DeviceInfo {
  platform: string;
  modelName: string | null;
  /** The user's BCP 47 language tags, most preferred first. */
  languageTags: string[];
}

/** The phone's hardware and storage, behind interfaces. */
export interface DeviceServices {
  deviceInfo: DeviceInfo;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  networkMonitor: NetworkMonitor;
  readerTransport: ReaderTransport;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  headsetTrigger: HeadsetTrigger;
  linkSource: LinkSource;
  photoPicker: PhotoPicker;
  fileExporter: FileExporter;
}
