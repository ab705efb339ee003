import type { Tone } from "../../constants/theme";
import type { IconName } from "../../types/icons";
import type { DayMark } from "../../utils/attendance/calendar";
import type { Presence } from "../../utils/attendance/presence";

export const PRESENCE_TILES: Record<Presence | DayMark, { icon: IconName; tone: Tone }> = {
  in: { icon: "checkmark-circle", tone: "success" },
  out: { icon: "walk", tone: "primary" },
  present: { icon: "checkmark-circle", tone: "success" },
  late: { icon: "time", tone: "warning" },
  absent: { icon: "close-circle", tone: "danger" },
  excused: { icon: "remove-circle", tone: "secondary" },
  unrecorded: { icon: "help-circle-outline", tone: "neutral" },
  upcoming: { icon: "time-outline", tone: "neutral" },
  notArrived: { icon: "alert-circle", tone: "warning" },
  absenceReported: { icon: "hand-left", tone: "secondary" },
  cancelled: { icon: "ban", tone: "neutral" },
  closed: { icon: "moon", tone: "neutral" },
  extraVisit: { icon: "add-circle", tone: "primary" },
  noClass: { icon: "calendar-clear", tone: "neutral" },
};
