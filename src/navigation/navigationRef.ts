import { createNavigationContainerRef } from "@react-navigation/native";
import type { RootStackParamList } from "../types/navigation";

/** Navigates from code outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
