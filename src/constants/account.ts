import type { Schemas } from "../api/types";
import type { IconTileProps } from "../types/icons";

export const ROLES: Schemas["Role"][] = ["parent", "student", "director"];

export const ROLE_TILES: Record<Schemas["Role"], IconTileProps> = {
  parent: { icon: "people", tone: "primary" },
  student: { icon: "school", tone: "success" },
  director: { icon: "business", tone: "secondary" },
};

export const LEGAL_DOCUMENT_IDS = ["terms", "privacy", "location"] as const;
export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];
