import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { Platform, Vibration } from "react-native";
import { SOUND_FILES } from "../../constants/sounds";
import type { DeviceAudio, Sound } from "../audio";
import { playContinuously } from "./continuousPlayback";

// Android alternates pause and pulse durations. An iOS pulse is fixed, so it takes intervals only.
const VIBRATION_PATTERNS_MS: Record<Sound, number[]> =
  Platform.OS === "android"
    ? { siren: [0, 700, 200], ringtone: [0, 1000, 2000] }
    : { siren: [0, 600], ringtone: [0, 600, 2400] };

let activeLoop: { sound: Sound; player: AudioPlayer; stopResuming?: () => void } | null = null;

function stopActiveLoop(): void {
  if (!activeLoop) return;
  const { player, stopResuming } = activeLoop;
  activeLoop = null;
  stopResuming?.();
  Vibration.cancel();
  player.pause();
  player.clearLockScreenControls();
  player.remove();
  player.release();
}

function isActivePlayer(player: AudioPlayer): boolean {
  return activeLoop?.player === player;
}

export const expoAudio: DeviceAudio = {
  async startLoop(sound, title, onInterruption) {
    stopActiveLoop();
    const player = createAudioPlayer(SOUND_FILES[sound]);
    activeLoop = { sound, player };
    Vibration.vibrate(VIBRATION_PATTERNS_MS[sound], true);

    // An omitted field takes its native default, and playsInSilentMode defaults to false on iOS.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
    });
    if (!isActivePlayer(player)) return;

    player.loop = true;
    player.volume = 1;
    // A fake call's ringtone gives way to a real call.
    if (sound === "ringtone") player.play();
    else activeLoop.stopResuming = playContinuously(player, onInterruption);
    // Android ends background playback after about three minutes without lock screen controls.
    player.setActiveForLockScreen(true, { title });
  },

  stopLoop(sound) {
    if (activeLoop?.sound === sound) stopActiveLoop();
  },
};
