// expo-notifications as its native source behaves. Each rule names the file that it comes from.
import type * as Notifications from "expo-notifications";
import { Platform } from "react-native";

type Listener = (notification: object) => void;
interface Request {
  identifier: string;
  content: object;
  trigger: { type?: string; channelId?: string; remoteMessage?: object } | null;
}

function createPhoneState() {
  return {
    permission: "unasked" as "unasked" | "granted" | "blocked",
    channels: new Map<string, Notifications.NotificationChannelInput>(),
    shownRequests: [] as Request[],
  };
}

export const phone = createPhoneState();
export const resetPhone = () => Object.assign(phone, createPhoneState());

const receivedListeners = new Set<Listener>();
let handler: { handleNotification: () => Promise<{ shouldShowBanner: boolean }> } | undefined;

async function receiveInForeground(request: Request): Promise<void> {
  for (const listener of receivedListeners) listener({ date: Date.now(), request });
  // NotificationsHandler.kt does not pass a data-only message to the handler.
  if (request.trigger?.remoteMessage) return;
  if ((await handler?.handleNotification())?.shouldShowBanner) phone.shownRequests.push(request);
}

/** Delivers a push as the server sends it: to APNs as an alert, and to FCM as a data message. */
export function receivePush(content: object, channelId: string): Promise<void> {
  const remoteMessage = Platform.select({ android: { notification: null, data: { channelId } } });
  const trigger = { type: "push", remoteMessage };
  return receiveInForeground({ identifier: "message-1", content, trigger });
}

export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const PermissionStatus = { GRANTED: "granted" };

export function getPermissionsAsync() {
  // NotificationPermissionsModule.kt reports "denied" while notifications are not enabled.
  const unaskedStatus = Platform.OS === "android" ? "denied" : "undetermined";
  const responses = {
    unasked: { status: unaskedStatus, granted: false, canAskAgain: true },
    granted: { status: "granted", granted: true, canAskAgain: true },
    blocked: { status: "denied", granted: false, canAskAgain: false },
  };
  return Promise.resolve(responses[phone.permission]);
}

export function setNotificationChannelAsync(
  id: string,
  input: Notifications.NotificationChannelInput,
) {
  // Android only renames a channel that exists (AndroidXNotificationsChannelManager.java).
  phone.channels.set(id, { ...(phone.channels.get(id) ?? input), name: input.name });
}

export function deleteNotificationChannelAsync(id: string) {
  phone.channels.delete(id);
}

export function setNotificationHandler(newHandler: typeof handler) {
  handler = newHandler;
}

export function addNotificationReceivedListener(listener: Listener) {
  receivedListeners.add(listener);
  return { remove: () => receivedListeners.delete(listener) };
}

// A trigger without a type fires at once (scheduleNotificationAsync.ts).
export const scheduleNotificationAsync = jest.fn(async (request: Request) => {
  if (!request.trigger?.type) await receiveInForeground(request);
});

const createSubscription = () => ({ remove: jest.fn() });

export const getDevicePushTokenAsync = () => Promise.resolve({ type: Platform.OS, data: "token" });
export const addPushTokenListener = jest.fn(createSubscription);
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
