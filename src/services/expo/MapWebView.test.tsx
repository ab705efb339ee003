// Tests MapView together with the phone's WebView adapter, mocked at react-native-webview.
import { runInNewContext } from "node:vm";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useEffect, useImperativeHandle } from "react";
import { WebView } from "react-native-webview";
import { MapView } from "../../components/map/MapView";
import { READY_TIMEOUT_MS } from "../../components/map/usePageLifecycle";
import { DeviceServicesContext } from "../DeviceServices";
import { MapWebView } from "./MapWebView";

const CAMERA = { center: { lat: 37.5, lng: 127 }, zoom: 15 };

function renderMap(props = {}, readBytes = jest.fn()) {
  const page = { receivedMessages: [], mountCount: 0 };
  const window = { receiveAppMessage: (text) => page.receivedMessages.push(JSON.parse(text)) };
  WebView.mockImplementation(function MockWebView({ ref }) {
    useImperativeHandle(ref, () => ({
      injectJavaScript: (script) => runInNewContext(script, { window }),
    }));
    useEffect(() => void page.mountCount++, []);
    return null;
  });
  render(
    <DeviceServicesContext value={{ mapHost: { WebView: MapWebView, tileArchive: { readBytes } } }}>
      <MapView label="Map" initialCamera={CAMERA} {...props} />
    </DeviceServicesContext>,
  );
  return page;
}

function getWebViewProps() {
  return WebView.mock.lastCall[0];
}

function sendFromPage(message) {
  const data = typeof message === "string" ? message : JSON.stringify(message);
  return act(async () => getWebViewProps().onMessage({ nativeEvent: { data } }));
}

it("ignores the system font size", () => {
  renderMap();

  expect(getWebViewProps().textZoom).toBe(100);
});

describe("the map bridge", () => {
  it("sends nothing before the page is ready", () => {
    expect(renderMap().receivedMessages).toEqual([]);
  });

  it("delivers a name with quotes and markup as text", async () => {
    const marker = { id: "1", kind: "pin", ...CAMERA.center, label: `수학"); '\\\n</script>` };
    const page = renderMap({ markers: [marker] });

    await sendFromPage({ type: "ready" });

    expect(page.receivedMessages[0].scene.markers).toEqual([marker]);
  });

  it("returns the archive's bytes for a byte range request", async () => {
    const archive = Uint8Array.from({ length: 300_000 }, (_, index) => index % 251);
    const page = renderMap({}, async (offset, length) => archive.slice(offset, offset + length));

    await sendFromPage({ type: "byteRangeRequest", requestId: 7, offset: 5, length: 200_000 });

    const base64 = Buffer.from(archive.slice(5, 200_005)).toString("base64");
    expect(page.receivedMessages).toEqual([{ type: "byteRangeResponse", requestId: 7, base64 }]);
  });

  it("returns null for a failed read", async () => {
    const page = renderMap({}, () => Promise.reject(new Error("EIO")));

    await sendFromPage({ type: "byteRangeRequest", requestId: 7, offset: 0, length: 1 });

    expect(page.receivedMessages).toEqual([
      { type: "byteRangeResponse", requestId: 7, base64: null },
    ]);
  });

  it.each([
    ["malformed JSON", "{"],
    ["a negative offset", { type: "byteRangeRequest", requestId: 1, offset: -1, length: 1 }],
    ["a length over the limit", { type: "byteRangeRequest", requestId: 1, offset: 0, length: 1e9 }],
  ])("ignores a message with %s", async (_description, message) => {
    const page = renderMap();

    await sendFromPage(message);

    expect(page.receivedMessages).toEqual([]);
  });

  it.each([
    ["about:blank", true],
    ["https://example.com/", false],
  ])("for a navigation to %s, returns %s", (url, isAllowed) => {
    renderMap();

    expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });
});

describe("the map page's lifecycle", () => {
  it.each(["onContentProcessDidTerminate", "onRenderProcessGone"])(
    "remounts the WebView after %s",
    (eventName) => {
      const page = renderMap();

      act(() => getWebViewProps()[eventName]());

      expect(page.mountCount).toBe(2);
    },
  );

  it("restores the last camera in a remounted page", async () => {
    const camera = { center: { lat: 35.1, lng: 129 }, zoom: 12 };
    const bounds = { south: 35, west: 128.9, north: 35.2, east: 129.1 };
    const page = renderMap();
    await sendFromPage({ type: "viewportChange", viewport: { ...camera, bounds } });

    act(() => getWebViewProps().onRenderProcessGone());
    await sendFromPage({ type: "ready" });

    expect(page.receivedMessages).toContainEqual({ type: "moveCamera", camera });
  });

  it("offers the fallback action when the process ends twice in a row", () => {
    renderMap({ fallbackAction: { label: "Show list", onPress: jest.fn() } });

    act(() => getWebViewProps().onRenderProcessGone());
    act(() => getWebViewProps().onRenderProcessGone());

    expect(screen.getByRole("button", { name: "Show list" })).toBeOnTheScreen();
  });

  it("fails when the page is not ready within READY_TIMEOUT_MS", () => {
    renderMap();

    act(() => jest.advanceTimersByTime(READY_TIMEOUT_MS));

    expect(screen.getByText("The map could not be opened")).toBeOnTheScreen();
  });

  it("loads the page again on Try again", () => {
    const page = renderMap();
    act(() => getWebViewProps().onError());

    fireEvent.press(screen.getByText("Try again"));

    expect(page.mountCount).toBe(2);
  });
});
