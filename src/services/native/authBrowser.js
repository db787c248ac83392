import { InAppBrowser } from 'react-native-inappbrowser-reborn';

const redirectUrl = 'kickslot://auth-callback';

export const authBrowser = {
  redirectUrl,
  async openAuthSession(url) {
    const result = await InAppBrowser.openAuth(url, redirectUrl, {
      ephemeralWebSession: false,
      // Android: the tab stays open while the user gets a code from another app.
      forceCloseOnRedirection: false,
      showInRecents: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
