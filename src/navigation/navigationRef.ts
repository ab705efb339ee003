import { createNavigationContainerRef } from "@react-navigation/native";
import type { RootStackParamList } from "./types";

/** Navigates from code outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
