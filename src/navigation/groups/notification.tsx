import { Stack } from "../Stack";

export type NotificationParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens = <Stack.Group>{null}</Stack.Group>;
