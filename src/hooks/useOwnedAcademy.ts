import { createContext, use } from "react";
import type { Schemas } from "../api/types";

export const OwnedAcademyContext = createContext<Schemas["OwnedAcademy"] | null>(null);

/** The id and name of the director's verified academy. It sends no request. */
export function useOwnedAcademy(): Schemas["OwnedAcademy"] {
  const academy = use(OwnedAcademyContext);
  if (!academy) throw new Error("useOwnedAcademy requires a screen with renderOwnerLayout");
  return academy;
}
