import { TurboModuleRegistry } from "react-native";

// Jest has no XMLHttpRequest for the adapter.
jest.mock("axios");

it("sends a development build's requests to the host of its bundle", () => {
  jest
    .spyOn(TurboModuleRegistry.getEnforcing("SourceCode"), "getConstants")
    .mockReturnValue({ scriptURL: "http://192.168.0.7:8081/index.bundle?dev=true" });

  const { devApiConnection } = jest.requireActual("../dev/apiConnection");

  expect(devApiConnection.baseURL).toBe("http://192.168.0.7:4000");
});
