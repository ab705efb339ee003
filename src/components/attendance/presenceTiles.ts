import type { Tone } from "../../constants/theme";
import type { Presence } from "../../utils/attendance/presence";
import type { IconName } from "../../types/icons";

export const PRESENCE_TILES: Record<Presence, { icon: IconName; tone: Tone }> = {
  in: { icon: "checkmark-circle", tone: "success" },
  out: { icon: "walk", tone: "primary" },
  closed: { icon: "moon", tone: "neutral" },
  excused: { icon: "remove-circle", tone: "secondary" },
  upcoming: { icon: "time", tone: "neutral" },
  late: { icon: "alert-circle", tone: "warning" },
  absent: { icon: "close-circle", tone: "danger" },
  untracked: { icon: "school", tone: "neutral" },
  noClass: { icon: "calendar-clear", tone: "neutral" },
};
