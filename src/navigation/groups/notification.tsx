import { NotificationsScreen } from "../../screens/Notifications";
import { NotificationSettingsScreen } from "../../screens/NotificationSettings";
import { Stack } from "../Stack";

export const notificationScreens = (
  <Stack.Group>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);
