import { createContext } from "react";

/** The height of the screen's footer while it is above the keyboard, or 0 without a footer. */
export const FooterHeightContext = createContext(0);
