import { useImperativeHandle } from "react";
import { View } from "react-native";
import { parseAppMessage, type AppMessage } from "../src/utils/map/messages";
import type { MapWebViewProps } from "../src/services/mapHost";

/**
 * Records what the app sends to the map page. A test answers as the page with
 * `fireEvent(screen.getByLabelText(label), "message", JSON.stringify({ type: "ready" }))`.
 */
export function createMockMapHost() {
  const sentMessages: AppMessage[] = [];

  function sendMessage(text: string) {
    const message = parseAppMessage(text);
    if (!message) throw new Error(`Invalid app message: ${text}`);
    sentMessages.push(message);
  }

  function WebView({ ref, label, ...eventHandlers }: MapWebViewProps) {
    useImperativeHandle(ref, () => ({ sendMessage }));
    return <View aria-label={label} {...eventHandlers} />;
  }

  const getScene = () =>
    sentMessages.filter((message) => message.type === "setScene").at(-1)?.scene;

  return {
    WebView,
    tileArchive: { attribution: "Test map", readBytes: jest.fn() },
    sentMessages,
    getScene,
  };
}
