import { Asset } from "expo-asset";
import { SOUND_FILES } from "../../src/constants/sounds";
import type { DeviceAudio } from "../../src/services/audio";
import { useDeviceSimulation } from "../deviceSimulation";

const PREVIEW_VOLUME = 0.1;

let audioElement: HTMLAudioElement | undefined;

export const browserAudio: DeviceAudio = {
  startLoop(sound) {
    audioElement?.pause();
    audioElement = new Audio(Asset.fromModule(SOUND_FILES[sound]).uri);
    audioElement.loop = true;
    audioElement.volume = PREVIEW_VOLUME;
    // A browser refuses playback before the first click on the page.
    audioElement.play().catch(() => undefined);
    useDeviceSimulation.setState({ playingSound: sound });
    return Promise.resolve();
  },

  stopLoop(sound) {
    if (useDeviceSimulation.getState().playingSound !== sound) return;
    audioElement?.pause();
    useDeviceSimulation.setState({ playingSound: null });
  },
};
