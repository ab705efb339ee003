import { useEffect, useState } from "react";
import type { Sound } from "../../services/audio";
import { useDeviceServices } from "../../services/DeviceServices";
import { reportError } from "../../state/toast";

/**
 * Plays `sound` while `isPlaying`, and keeps the screen on for as long as the caller is mounted.
 * `isInterrupted` is true while the system keeps the siren from playing.
 */
export function useSoundLoop(sound: Sound, title: string, isPlaying: boolean) {
  const { audio, keepAwake } = useDeviceServices();
  const [isInterrupted, setIsInterrupted] = useState(false);

  useEffect(() => keepAwake.activate(), [keepAwake]);
  useEffect(() => {
    if (!isPlaying) return undefined;
    audio.startLoop(sound, title, setIsInterrupted).catch(reportError);
    return () => audio.stopLoop(sound);
  }, [audio, sound, title, isPlaying]);

  return { isInterrupted };
}
