import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { mapPageHtml } from "../../../assets/map/generated";
import type { MapWebViewProps } from "../mapHost";

// A new `source` object would reload the page.
const PAGE_SOURCE = { html: mapPageHtml };
const PAGE_URL = "about:blank";
// The WebView opens any URL outside this list in the system browser, without asking the app.
const ALL_ORIGINS = ["*"];

export function MapWebView({
  ref,
  label,
  onMessage,
  onProcessTerminated,
  onLoadError,
}: MapWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    sendMessage: (text) =>
      webViewRef.current?.injectJavaScript(
        `window.receiveAppMessage?.(${JSON.stringify(text)}); true;`,
      ),
  }));

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={label}
      source={PAGE_SOURCE}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
      onError={onLoadError}
      // Android would scale the markers' text, and not their boxes, by the system font size.
      textZoom={100}
      scrollEnabled={false}
      nestedScrollEnabled
      overScrollMode="never"
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
