import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { CredentialStorage } from '../services';

const service = 'app.quintet.session';

// The iOS keychain outlives an uninstall. This marker does not, so a fresh install is signed out.
const installation = createAsyncStorage('installation');
const MARKER_KEY = 'hasSavedToken';

export const credentials: CredentialStorage = {
  async loadToken() {
    if (!(await installation.getItem(MARKER_KEY))) {
      await resetGenericPassword({ service });
      return null;
    }
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async saveToken(token) {
    const result = await setGenericPassword('token', token, {
      service,
      // A huddle goes on behind a locked screen, and a token belongs to one device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`the keychain refused the token for ${service}`);
    await installation.setItem(MARKER_KEY, 'true');
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
