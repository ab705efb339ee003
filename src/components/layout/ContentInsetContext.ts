import { createContext } from "react";

/** The bottom padding that keeps a screen's scrolling content clear of the tab bar or home bar. */
export const ContentInsetContext = createContext(0);
