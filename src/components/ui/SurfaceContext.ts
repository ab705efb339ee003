import { createContext, use } from "react";

/** True inside a card or sheet, where chips and inputs need a fill other than `surface`. */
export const SurfaceContext = createContext(false);

export function useIsOnSurface(): boolean {
  return use(SurfaceContext);
}
