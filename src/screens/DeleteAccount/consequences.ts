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

const CONSEQUENCES_BY_ROLE: Record<
  Schemas["Role"],
  { deleted: Consequence[]; kept: Consequence[] }
> = {
  parent: { deleted: ["profile", "children"], kept: ["sharedChildren", "rosterEntries"] },
  student: { deleted: ["profile", "pairing"], kept: ["rosterEntries"] },
  director: { deleted: ["profile", "academyRecords"], kept: ["listing"] },
};

export function listConsequences(roles: Schemas["Role"][], outcome: "deleted" | "kept") {
  return [...new Set(roles.flatMap((role) => CONSEQUENCES_BY_ROLE[role][outcome]))];
}
