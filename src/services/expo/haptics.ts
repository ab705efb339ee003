import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import type { HapticFeedback, Haptics } from "../haptics";

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  play: (feedback) => void PLAYERS[feedback](),
};
