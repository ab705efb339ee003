import type { Tone } from "../../constants/theme";

const TONES: Tone[] = ["primary", "accent", "success", "secondary", "warning", "danger"];

export function getClassTone(classIndex: number): Tone {
  return TONES[classIndex % TONES.length] ?? "primary";
}
