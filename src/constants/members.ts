import type { Schemas } from "../api/types";
import type { IconTileProps } from "../types/icons";

export const ACADEMY_ROLE_TILES: Record<Schemas["AcademyRole"], IconTileProps> = {
  owner: { icon: "business", tone: "primary" },
  manager: { icon: "briefcase", tone: "accent" },
  instructor: { icon: "easel", tone: "secondary" },
};
