import { Linking } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import { useDispatch } from 'react-redux';
import { showToast } from '../../store/toastSlice';

const PAGE_SCHEME_PATTERN = /^(https?|about|blob|data):/i;
const LOCAL_SCHEME_PATTERN = /^(file|content|javascript):/i;
const MISSING_APP_MESSAGE =
  "We couldn't open your bank's app. Open it yourself, or pay another way.";

/** `Linking` does not parse Android's "intent://path#Intent;scheme=name;…;end" form. */
function convertIntentUrl(url) {
  const match = url.match(/^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);/);
  return match ? `${match[2]}:${match[1]}` : url;
}

/** Follows redirects to any bank's page, and hands an app link to the app that owns it. */
export function WebView({ url, onPageLoad, onError }) {
  const dispatch = useDispatch();

  function shouldLoadRequest(request) {
    if (PAGE_SCHEME_PATTERN.test(request.url)) {
      return true;
    }
    const appUrl = convertIntentUrl(request.url);
    if (appUrl.startsWith('kickslot:')) {
      onPageLoad();
    } else if (!LOCAL_SCHEME_PATTERN.test(appUrl)) {
      Linking.openURL(appUrl).catch(() =>
        dispatch(showToast(MISSING_APP_MESSAGE)),
      );
    }
    return false;
  }

  return (
    <NativeWebView
      source={{ uri: url }}
      // The default list passes app links to `canOpenURL`, which is false for undeclared schemes.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onLoad={() => onPageLoad()}
      onError={() => onError()}
      // The system can end the page's process while the bank's app is in front.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
