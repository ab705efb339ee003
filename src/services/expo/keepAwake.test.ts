import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { expoKeepAwake } from "./keepAwake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));

describe("expoKeepAwake", () => {
  it("deactivates one of two activations independently", async () => {
    const deactivateFirst = expoKeepAwake.activate();
    expoKeepAwake.activate();

    deactivateFirst();
    await new Promise((resolve) => setTimeout(resolve));

    const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
    expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
  });
});
