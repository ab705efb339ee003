export type Sound = "siren" | "ringtone";

export type InterruptionListener = (isInterrupted: boolean) => void;

export interface DeviceAudio {
  /**
   * Repeats the sound with vibration, also in silent mode and in the background. It replaces the
   * sound that is playing. The system's media volume applies, and an app cannot raise it.
   * @param title Shown in the media controls of the lock screen.
   * @param onInterruption Called when the system pauses the siren and when the siren resumes.
   */
  startLoop: (sound: Sound, title: string, onInterruption: InterruptionListener) => Promise<void>;
  /** Has no effect when another sound has replaced `sound`. */
  stopLoop: (sound: Sound) => void;
}
