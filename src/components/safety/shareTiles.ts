import type { IconTileProps } from "../../types/icons";
import type { ShareStatus } from "../../utils/childLocation";

export const SHARE_TILES = {
  live: { icon: "radio", tone: "success" },
  waiting: { icon: "locate", tone: "warning" },
  stale: { icon: "warning", tone: "warning" },
  paused: { icon: "warning", tone: "warning" },
} as const satisfies Record<ShareStatus, IconTileProps>;
