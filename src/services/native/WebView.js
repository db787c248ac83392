import { Linking } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import { useDispatch } from 'react-redux';
import { showToast } from '../../store/toastSlice';

const PAGE_SCHEME_PATTERN = /^(https?|about|blob|data):/i;
// Also matches the empty URL of a blank window.
const LOCAL_URL_PATTERN = /^((about|blob|content|data|file|javascript):|$)/i;
const MISSING_APP_MESSAGE =
  "We couldn't open your bank's app. Open it yourself, or pay another way.";

/** `Linking` does not parse Android's "intent://path#Intent;scheme=name;…;end" form. */
function parseAppLink(url) {
  const [, path, parameters] = url.match(/^intent:(.*)#Intent(;.*)$/) ?? [];
  const readParameter = pattern => parameters?.match(pattern)?.[1];
  const scheme = readParameter(/;scheme=([^;]+)/);
  return {
    appUrl: scheme ? `${scheme}:${path}` : url,
    encodedFallbackUrl: readParameter(/;S\.browser_fallback_url=(https[^;]+)/),
  };
}

async function openExternally({ appUrl, encodedFallbackUrl }) {
  try {
    await Linking.openURL(appUrl);
  } catch (error) {
    if (!encodedFallbackUrl) {
      throw error;
    }
    await Linking.openURL(decodeURIComponent(encodedFallbackUrl));
  }
}

/**
 * Follows redirects to any bank's page. An app link goes to the app that owns it, and a new window
 * to the browser, so that the checkout page stays open.
 */
export function WebView({ url, onPageLoad, onError }) {
  const dispatch = useDispatch();

  function openLink(linkUrl) {
    const link = parseAppLink(linkUrl);
    if (link.appUrl.startsWith('kickslot:')) {
      onPageLoad();
    } else if (!LOCAL_URL_PATTERN.test(link.appUrl)) {
      openExternally(link).catch(() =>
        dispatch(showToast(MISSING_APP_MESSAGE)),
      );
    }
  }

  function shouldLoadRequest(request) {
    const isPage = PAGE_SCHEME_PATTERN.test(request.url);
    if (!isPage) {
      openLink(request.url);
    }
    return isPage;
  }

  return (
    <NativeWebView
      source={{ uri: url }}
      // The default list passes app links to `canOpenURL`, which is false for undeclared schemes.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
      // A bank's page can open its window from a script, after the tap.
      javaScriptCanOpenWindowsAutomatically
      onLoad={() => onPageLoad()}
      onError={() => onError()}
      // The system can end the page's process while the bank's app is in front.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
