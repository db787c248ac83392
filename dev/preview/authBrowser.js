const POLL_INTERVAL_MS = 200;

const redirectUrl = `${window.location.origin}/auth-callback`;

function readPopupUrl(popup) {
  try {
    return popup.location.href;
  } catch {
    // The popup is on another origin.
    return '';
  }
}

export const authBrowser = {
  redirectUrl,
  openAuthSession: url =>
    new Promise(resolve => {
      const popup = window.open(url, 'auth', 'width=420,height=640');
      const timer = setInterval(() => {
        const popupUrl = popup.closed ? null : readPopupUrl(popup);
        if (popupUrl === null || popupUrl.startsWith(redirectUrl)) {
          clearInterval(timer);
          popup.close();
          resolve(popupUrl);
        }
      }, POLL_INTERVAL_MS);
    }),
};
