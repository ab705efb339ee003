import { DIRECTORS, type AuthorizationCases } from "../scenario.ts";

export default {
  getOwnership: { allowed: DIRECTORS },
} satisfies AuthorizationCases;
