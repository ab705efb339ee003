import type { LocalizedText } from "../../../domain/enums.ts";
import type { RosterStatus } from "./schemas.ts";

export const STATUS_NAMES: Record<RosterStatus, LocalizedText> = {
  active: { ko: "재원", en: "Active" },
  paused: { ko: "휴원", en: "Paused" },
  withdrawn: { ko: "퇴원", en: "Withdrawn" },
};
