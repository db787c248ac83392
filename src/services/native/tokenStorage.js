import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const createKeychainStorage = service => ({
  async loadToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      // Keeps the token out of backups and off the user's other devices.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed: service=${service}`);
    }
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
});

export const tokenStorage = createKeychainStorage('app.kickslot.session');
export const revocationStorage = createKeychainStorage(
  'app.kickslot.revocation',
);
