import { useEffect } from "react";
import type { Sound } from "../../services/audio";
import { useDeviceServices } from "../../services/DeviceServices";
import { reportError } from "../../state/toast";

/** Plays `sound` while `isPlaying`, and keeps the screen on for as long as the caller is mounted. */
export function useSoundLoop(sound: Sound, title: string, isPlaying: boolean): void {
  const { audio, keepAwake } = useDeviceServices();

  useEffect(() => keepAwake.activate(), [keepAwake]);
  useEffect(() => {
    if (!isPlaying) return undefined;
    audio.startLoop(sound, title).catch(reportError);
    return () => audio.stopLoop(sound);
  }, [audio, sound, title, isPlaying]);
}
