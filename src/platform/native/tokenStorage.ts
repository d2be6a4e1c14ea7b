import * as Keychain from 'react-native-keychain';
import type {TokenStorage} from '../tokenStorage';

const service = 'com.weftbook.app.session';

export const nativeTokenStorage: TokenStorage = {
  async loadTokens() {
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async saveTokens(tokens) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // The tokens hold the device code, which must not reach another phone through a backup.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearTokens() {
    await Keychain.resetGenericPassword({service});
  },
};
