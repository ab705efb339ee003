import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform, Vibration } from "react-native";
import { audioDevice } from "../../../test/expoMocks/audio";
import { expoAudio } from "./audio";

jest.mock("expo-audio", () => jest.requireActual("../../../test/expoMocks/audio"));
jest.spyOn(Vibration, "vibrate").mockImplementation();
jest.spyOn(Vibration, "cancel").mockImplementation();

const getLastPlayer = () => createAudioPlayer.mock.results.at(-1).value;
const onInterruption = jest.fn();
const startSiren = () => expoAudio.startLoop("siren", "Alarm", onInterruption);

beforeEach(() => {
  audioDevice.isInCall = false;
});

afterEach(() => {
  expoAudio.stopLoop("siren");
});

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

    expect(getLastPlayer().playing).toBe(false);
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

describe("a pause by the system", () => {
  function receiveCall() {
    audioDevice.isInCall = true;
    getLastPlayer().pause();
  }

  it("resumes the siren without a timer", async () => {
    await startSiren();

    getLastPlayer().pause();

    expect(getLastPlayer().playing).toBe(true);
  });

  it("leaves the ringtone paused", async () => {
    await expoAudio.startLoop("ringtone", "Mom", onInterruption);

    getLastPlayer().pause();

    expect(getLastPlayer().playing).toBe(false);
  });

  it("is reported as an interruption only on iOS, where a call blocks playback", async () => {
    await startSiren();

    receiveCall();

    expect(onInterruption).toHaveBeenLastCalledWith(Platform.OS === "ios");
  });

  it("resumes the siren after the call", async () => {
    await startSiren();
    receiveCall();

    audioDevice.isInCall = false;
    jest.advanceTimersByTime(1000);

    expect(getLastPlayer().playing).toBe(true);
  });

  it("does not resume a siren that was stopped during the call", async () => {
    await startSiren();
    receiveCall();

    expoAudio.stopLoop("siren");
    audioDevice.isInCall = false;
    jest.advanceTimersByTime(1000);

    expect(getLastPlayer().playing).toBe(false);
  });
});
