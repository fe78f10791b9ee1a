import type { FirebaseClients } from '@/api/firebaseClients';
import type { DeviceServices } from '@/services/DeviceServices';

/** Everything that an entry point passes to `App`. */
export interface AppServices extends DeviceServices {
  firebase: FirebaseClients;
}
