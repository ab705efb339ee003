import axios, { AxiosError } from "axios";
import { Platform, TurboModuleRegistry } from "react-native";
import type { ApiConnection } from "../src/api/client";
import { useDeviceSimulation } from "./deviceSimulation";

interface SourceCodeModule {
  getConstants: () => { scriptURL: string };
}

/** The API runs on the computer that serves the bundle. The `apiPort` URL parameter overrides its port. */
function getDevApiUrl(): string {
  const port = String(process.env.EXPO_PUBLIC_API_PORT ?? 4000);
  if (Platform.OS !== "web") {
    // expo-constants has no hostUri in a development build without expo-dev-client.
    const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>("SourceCode");
    return `http://${new URL(sourceCode.getConstants().scriptURL).hostname}:${port}`;
  }
  const { hostname, search } = window.location;
  return `http://${hostname}:${new URLSearchParams(search).get("apiPort") ?? port}`;
}

const sendRequest = axios.getAdapter("xhr");

export const devApiConnection: ApiConnection = {
  baseURL: getDevApiUrl(),
  adapter(request) {
    if (!useDeviceSimulation.getState().isOffline) return sendRequest(request);
    return Promise.reject(
      new AxiosError("isOffline is set in the dev panel", AxiosError.ERR_NETWORK),
    );
  },
};

/** The client of the dev server's /dev routes. */
export const devServer = axios.create({ baseURL: `${devApiConnection.baseURL}/dev` });
