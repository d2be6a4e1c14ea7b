import SystemClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../clipboard';

export const nativeClipboard: Clipboard = {
  copyText: async text => SystemClipboard.setString(text),
  readText: () => SystemClipboard.getString(),
};
