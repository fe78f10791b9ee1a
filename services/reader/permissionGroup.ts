import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** The name under which the system's prompt and settings list the permission to scan. */
type PermissionGroup = 'bluetooth' | 'nearbyDevices' | 'location';

export function getPermissionGroup(): PermissionGroup {
  if (Platform.OS !== 'android') return 'bluetooth';
  return Platform.Version >= ANDROID_12_API_LEVEL ? 'nearbyDevices' : 'location';
}
