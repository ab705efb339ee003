import { AlarmScreen } from "../../screens/Alarm";
import { ChildAlarmScreen } from "../../screens/ChildAlarm";
import { FakeCallScreen } from "../../screens/FakeCall";
import { IncomingCallScreen } from "../../screens/IncomingCall";
import { LiveMapScreen } from "../../screens/LiveMap";
import { LocationSharingScreen } from "../../screens/LocationSharing";
import { fullScreenListeners } from "../fullScreenListeners";
import { Stack } from "../Stack";

const FULL_SCREEN_OPTIONS = { animation: "fade", gestureEnabled: false } as const;

export const safetyScreens = (
  <Stack.Group>
    <Stack.Screen name="LocationSharing" getComponent={() => LocationSharingScreen} />
    <Stack.Screen name="LiveMap" getComponent={() => LiveMapScreen} />
    <Stack.Screen
      name="Alarm"
      getComponent={() => AlarmScreen}
      options={FULL_SCREEN_OPTIONS}
      listeners={fullScreenListeners}
    />
    <Stack.Screen
      name="ChildAlarm"
      getComponent={() => ChildAlarmScreen}
      listeners={fullScreenListeners}
    />
    <Stack.Screen name="FakeCall" getComponent={() => FakeCallScreen} />
    <Stack.Screen
      name="IncomingCall"
      getComponent={() => IncomingCallScreen}
      options={FULL_SCREEN_OPTIONS}
      listeners={fullScreenListeners}
    />
  </Stack.Group>
);
