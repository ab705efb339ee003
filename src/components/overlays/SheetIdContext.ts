import { createContext } from "react";

/** The id of the enclosing sheet; undefined on a screen. */
export const SheetIdContext = createContext<string | undefined>(undefined);
