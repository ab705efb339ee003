import type { Schemas } from "../../api/types";

export const CONSEQUENCE_ICONS = {
  profile: "person",
  children: "happy",
  pairing: "link",
  academyRecords: "business",
  sharedChildren: "people",
  rosterEntries: "clipboard",
  listing: "search",
} as const;

type Consequence = keyof typeof CONSEQUENCE_ICONS;

export const CONSEQUENCES_BY_ROLE: Record<
  Schemas["Role"],
  { deleted: Consequence[]; kept: Consequence[] }
> = {
  parent: { deleted: ["profile", "children"], kept: ["sharedChildren", "rosterEntries"] },
  student: { deleted: ["profile", "pairing"], kept: ["rosterEntries"] },
  director: { deleted: ["profile", "academyRecords"], kept: ["listing"] },
};
