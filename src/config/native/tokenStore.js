// Stores the session tokens in the iOS Keychain, or encrypted with an Android Keystore key.
import * as Keychain from 'react-native-keychain';

const SERVICE = 'org.tradehall.app.session';
const ACCOUNT_NAME = 'tokens';

async function loadTokens() {
  try {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  } catch {
    // Android can invalidate the Keystore key. The next sign-in overwrites the unreadable item.
    return null;
  }
}

async function saveTokens({ accessToken, refreshToken }) {
  await Keychain.setGenericPassword(ACCOUNT_NAME, JSON.stringify({ accessToken, refreshToken }), {
    service: SERVICE,
    // A token refresh can complete after the screen locks, when WHEN_UNLOCKED rejects the write.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

async function clearTokens() {
  await Keychain.resetGenericPassword({ service: SERVICE });
}

/** @type {import('../../context/DeviceAdaptersContext').TokenStore} */
export const tokenStore = { loadTokens, saveTokens, clearTokens };
