import {Platform} from 'react-native';

/** The name under which the owner sees this phone in the list of signed-in devices. */
export function getNativeDeviceName(): string {
  return Platform.OS === 'android'
    ? `${Platform.constants.Brand} ${Platform.constants.Model}`
    : `iOS ${Platform.Version}`;
}
