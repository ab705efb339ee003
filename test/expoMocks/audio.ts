import { Platform } from "react-native";

/** The phone that the mock of expo-audio runs on. */
export const audioDevice = { isInCall: false };

/** Follows AudioModule.swift and AudioModule.kt: a pause emits a status, and nothing resumes it. */
function createPlayer() {
  const listeners = new Set<(status: object) => void>();

  function setPlaying(playing: boolean): void {
    player.playing = playing;
    const status = { playing, isLoaded: true, timeControlStatus: playing ? "playing" : "paused" };
    for (const listener of listeners) listener(status);
  }

  const player = {
    playing: false,
    play: jest.fn(() => {
      if (Platform.OS === "ios" && audioDevice.isInCall)
        throw new Error("Session activation failed");
      setPlaying(true);
    }),
    pause: jest.fn(() => setPlaying(false)),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    addListener(_eventName: string, listener: (status: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return player;
}

export const createAudioPlayer = jest.fn(createPlayer);
export const setAudioModeAsync = jest.fn();
