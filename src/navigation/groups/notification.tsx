import { NotificationsScreen } from "../../screens/Notifications";
import { NotificationSettingsScreen } from "../../screens/NotificationSettings";
import { Stack } from "../Stack";

export const notificationScreens = (
  <Stack.Group>
    <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" getComponent={() => NotificationSettingsScreen} />
  </Stack.Group>
);
