import type Ionicons from "@expo/vector-icons/Ionicons";
import type { Tone } from "../constants/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}
