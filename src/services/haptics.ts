export type HapticFeedback = "selection" | "success" | "error";

export interface Haptics {
  play: (feedback: HapticFeedback) => void;
}
