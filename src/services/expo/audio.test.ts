import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";
import { expoAudio } from "./audio";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
  })),
}));
jest.spyOn(Vibration, "vibrate").mockImplementation();
jest.spyOn(Vibration, "cancel").mockImplementation();

const getLastPlayer = () => createAudioPlayer.mock.results.at(-1).value;
const startSiren = () => expoAudio.startLoop("siren", "Alarm");

afterEach(() => expoAudio.stopLoop("siren"));

describe("expoAudio", () => {
  it("plays in silent mode and in the background", async () => {
    await startSiren();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
    });
  });

  it("loops at full volume", async () => {
    await startSiren();

    expect(getLastPlayer()).toMatchObject({ loop: true, volume: 1 });
    expect(getLastPlayer().play).toHaveBeenCalled();
  });

  it("activates the lock screen controls", async () => {
    await startSiren();

    expect(getLastPlayer().setActiveForLockScreen).toHaveBeenCalledWith(true, { title: "Alarm" });
  });

  it("repeats the vibration", async () => {
    await startSiren();

    expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  });

  it("stops the sound together with the vibration", async () => {
    await startSiren();

    expoAudio.stopLoop("siren");

    expect(getLastPlayer().pause).toHaveBeenCalled();
    expect(Vibration.cancel).toHaveBeenCalled();
  });

  it("does not play a sound that was stopped while it started", async () => {
    const start = startSiren();
    expoAudio.stopLoop("siren");
    await start;

    expect(getLastPlayer().play).not.toHaveBeenCalled();
  });

  it("keeps the siren playing when the ringtone that it replaced is stopped", async () => {
    await expoAudio.startLoop("ringtone", "Mom");
    await startSiren();

    expoAudio.stopLoop("ringtone");

    expect(getLastPlayer().pause).not.toHaveBeenCalled();
  });
});
