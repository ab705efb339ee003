import { isRunningInExpoGo } from "expo";
import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { expoNotifications } from "./notifications";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock("expo-application", () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: "default", HIGH: "high", MAX: "max" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: "token" }),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;
const CONTENT = {
  title: "등원 알림",
  body: "민준 학생이 등원했어요.",
  data: { kind: "attendance" },
};
const TAP_RESPONSE = { notification: { date: 1, request: { identifier: "n1", content: CONTENT } } };

function launchWithTap() {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  expoNotifications.subscribeToTaps(listener);
  return listener;
}

describe("expoNotifications", () => {
  it("shows a notification while the app is visible", async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it("creates the named channels on Android only", async () => {
    await expoNotifications.configureChannels({
      attendance: "등하원",
      safety: "안전",
      general: "일반",
    });

    const androidChannels = [
      ["attendance", { name: "등하원", importance: "high" }],
      ["safety", { name: "안전", importance: "max" }],
      ["general", { name: "일반", importance: "default" }],
    ];
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: androidChannels, ios: [] }),
    );
  });

  it.each([
    ["development", "sandbox"],
    ["production", "production"],
    [null, "production"],
  ])(
    "returns the platform's token for the %s entitlement",
    async (entitlement, apnsEnvironment) => {
      getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(entitlement);

      expect(await expoNotifications.getPushToken()).toEqual({
        platform: Platform.OS,
        token: "token",
        ...Platform.select({ ios: { apnsEnvironment } }),
      });
    },
  );

  it("returns no token in Expo Go", async () => {
    isRunningInExpoGo.mockReturnValueOnce(true);

    expect(await expoNotifications.getPushToken()).toBeNull();
  });

  it("adds no token listener in Expo Go", () => {
    isRunningInExpoGo.mockReturnValueOnce(true);

    expoNotifications.subscribeToPushToken(jest.fn());

    expect(Notifications.addPushTokenListener).not.toHaveBeenCalled();
  });

  it("reports a token only when it changes", async () => {
    const tokens = [];
    expoNotifications.subscribeToPushToken(({ token }) => tokens.push(token));
    const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

    for (const data of ["first", "first", "second"]) emitToken({ data });
    await new Promise((resolve) => setTimeout(resolve));

    expect(tokens).toEqual(["first", "second"]);
  });

  it("reports the tap that launched the app", () => {
    expect(launchWithTap()).toHaveBeenCalledWith(CONTENT);
  });

  it("clears the launch tap, so that a later subscriber does not repeat it", () => {
    launchWithTap();

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it("reports the launch tap once when it also arrives as an event", () => {
    const listener = launchWithTap();

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("schedules a local notification for an absolute time on its channel", async () => {
    const date = new Date("2027-03-02T07:00:00Z");

    await expoNotifications.scheduleLocal({ ...CONTENT, id: "fakeCall", channel: "safety", date });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "fakeCall",
      content: { ...CONTENT, sound: true },
      trigger: { type: "date", date, channelId: "safety" },
    });
  });
});
