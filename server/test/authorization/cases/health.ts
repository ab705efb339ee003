import { EVERYONE, type AuthorizationCases } from "../scenario.ts";

export default {
  getHealth: { allowed: EVERYONE },
  getReadiness: { allowed: EVERYONE },
} satisfies AuthorizationCases;
