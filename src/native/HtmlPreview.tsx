import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../services/nativeViews';

/** The URL under which both systems load an HTML string. */
const INLINE_DOCUMENT_URL = 'about:blank';

export function HtmlPreview({ label, html }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      javaScriptEnabled={false}
      // The library opens a URL outside this list in the browser, so every URL must reach the handler instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_DOCUMENT_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      incognito
      setBuiltInZoomControls
      setDisplayZoomControls={false}
    />
  );
}
