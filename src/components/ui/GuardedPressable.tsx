import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";
import { acceptEmergencyTap, acceptTap, type Tap } from "../../state/doubleTapGuard";

export interface GuardedPressableProps extends PressableProps {
  onPress: () => void;
  isEmergency?: boolean;
}

/** Returns null for a press without a position, as from TalkBack or a keyboard. */
function getTap(event?: GestureResponderEvent): Tap | null {
  if (!event?.nativeEvent.pageX) return null;
  return { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, timestampMs: event.timeStamp };
}

/** A Pressable that ignores the taps that state/doubleTapGuard rejects. */
export function GuardedPressable({ onPress, isEmergency, ...props }: GuardedPressableProps) {
  function handlePress(event: GestureResponderEvent) {
    const tap = getTap(event);
    if (!tap || (isEmergency ? acceptEmergencyTap(tap) : acceptTap(tap))) onPress();
  }

  return <Pressable role="button" onPress={handlePress} {...props} />;
}
