import {Platform} from 'react-native';
import {
  type Permission,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {PermissionStatus} from '../permissions';

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_12_API_LEVEL = 31;

async function requestPermissions(
  permissions: Permission[],
): Promise<PermissionStatus> {
  const statuses = Object.values(await requestMultiple(permissions));
  if (statuses.includes(RESULTS.UNAVAILABLE)) {
    return 'unavailable';
  }
  return statuses.every(status => status === RESULTS.GRANTED)
    ? 'granted'
    : 'denied';
}

export function requestCameraPermission(): Promise<PermissionStatus> {
  return requestPermissions([
    Platform.OS === 'android' ? ANDROID.CAMERA : IOS.CAMERA,
  ]);
}

export function requestMicrophonePermission(): Promise<PermissionStatus> {
  return requestPermissions([
    Platform.OS === 'android' ? ANDROID.RECORD_AUDIO : IOS.MICROPHONE,
  ]);
}

export function requestBluetoothPermission(): Promise<PermissionStatus> {
  if (Platform.OS !== 'android') {
    return requestPermissions([IOS.BLUETOOTH]);
  }
  // Before Android 12, a Bluetooth scan requires the location permission.
  return requestPermissions(
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
      : [ANDROID.ACCESS_FINE_LOCATION],
  );
}
