import {
  parseAppMessage,
  serializeMessage,
  type AppMessage,
  type PageMessage,
} from "../../../utils/map/messages";

declare global {
  interface Window {
    /** Defined by react-native-webview. */
    ReactNativeWebView: { postMessage: (text: string) => void };
    /** Called by the script that the app injects. */
    receiveAppMessage?: (text: string) => void;
  }
}

export function sendToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(serializeMessage(message));
}

export function subscribeToApp(listener: (message: AppMessage) => void): void {
  window.receiveAppMessage = (text) => {
    const message = parseAppMessage(text);
    if (!message) throw new Error(`Invalid app message: ${text.slice(0, 200)}`);
    listener(message);
  };
}
