import type { AudioPlayer } from "expo-audio";
import type { InterruptionListener } from "../audio";

const RETRY_DELAY_MS = 1000;

/**
 * Plays until the returned function is called. expo-audio pauses permanently when earphones
 * disconnect, when another app takes the audio focus, and from the lock screen's button.
 */
export function playContinuously(player: AudioPlayer, onInterruption: InterruptionListener) {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function startPlayback(): void {
    clearTimeout(retryTimer);
    try {
      player.play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      onInterruption(true);
      retryTimer = setTimeout(startPlayback, RETRY_DELAY_MS);
    }
  }

  // Resumes in the listener, because Android runs no timer while the phone is locked.
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (status.playing) onInterruption(false);
    else if (status.isLoaded && status.timeControlStatus === "paused") {
      onInterruption(true);
      startPlayback();
    }
  });
  startPlayback();

  return function stopResuming() {
    clearTimeout(retryTimer);
    subscription.remove();
  };
}
