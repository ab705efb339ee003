import type { Tone } from "../../constants/theme";

export const HOUR_AXIS_WIDTH = 30;

export interface GridDay {
  /** 0 is Sunday. */
  weekday: number;
  label: string;
  isToday?: boolean;
}

export interface GridBlock {
  weekday: number;
  /** HH:mm. */
  start: string;
  end: string;
  title: string;
  caption?: string;
  /** The text alternative, read by screen readers. */
  description: string;
  tone: Tone;
  /** Outlines the block as a conflict. */
  isFlagged?: boolean;
  isCancelled?: boolean;
  onPress: () => void;
}
