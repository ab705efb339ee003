import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { expoKeepAwake } from "./keepAwake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

describe("expoKeepAwake", () => {
  it("deactivates one of two activations independently", async () => {
    const deactivateFirst = expoKeepAwake.activate();
    expoKeepAwake.activate();

    deactivateFirst();
    await jest.advanceTimersByTimeAsync(0);

    const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
    expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
    expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
  });

  it("deactivates after an activation that Android rejected for lack of an activity", async () => {
    activateKeepAwakeAsync.mockRejectedValueOnce(new Error("MissingActivity"));

    expoKeepAwake.activate()();
    await jest.advanceTimersByTimeAsync(0);

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});
