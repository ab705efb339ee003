import { isRunningInExpoGo } from "expo";
import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { phone, receivePush, resetPhone } from "../../../test/expoMocks/notifications";
import { expoNotifications } from "./notifications";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock("expo-application", () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock("expo-notifications", () => jest.requireActual("../../../test/expoMocks/notifications"));

const CHANNEL_NAMES = { attendance: "등하원", safety: "안전", general: "일반" };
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

async function receiveAlarm() {
  await receivePush(CONTENT, "safety-v2");
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => void resetPhone());

describe("a push that arrives while the app is visible", () => {
  it("is shown once, with its data", async () => {
    await receiveAlarm();

    expect(phone.shownRequests).toMatchObject([{ content: CONTENT }]);
  });

  it("keeps its channel on Android", async () => {
    await receiveAlarm();

    expect(phone.shownRequests[0].trigger.channelId).toBe(
      Platform.select({ android: "safety-v2" }),
    );
  });

  it("is reported once", async () => {
    const listener = jest.fn();
    const unsubscribe = expoNotifications.subscribeToReceived(listener);

    await receiveAlarm();
    unsubscribe();

    expect(listener.mock.calls).toEqual([[CONTENT]]);
  });
});

describe("expoNotifications", () => {
  it.each([
    ["unasked", "undetermined"],
    ["granted", "granted"],
    ["blocked", "denied"],
  ])("reports the %s permission as %s", async (permission, expectedStatus) => {
    phone.permission = permission;

    expect(await expoNotifications.getPermission()).toBe(expectedStatus);
  });

  it("replaces the first release's channels with vibrating ones, on Android only", async () => {
    if (Platform.OS === "android") phone.channels.set("safety", { name: "안전", importance: 7 });

    await expoNotifications.configureChannels(CHANNEL_NAMES);

    const android = {
      "attendance-v2": { name: "등하원", importance: 6, enableVibrate: true },
      "safety-v2": { name: "안전", importance: 7, enableVibrate: true },
      "general-v2": { name: "일반", importance: 5, enableVibrate: true },
    };
    expect(Object.fromEntries(phone.channels)).toEqual(Platform.select({ android, ios: {} }));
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
    await jest.advanceTimersByTimeAsync(0);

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
      trigger: { type: "date", date, channelId: "safety-v2" },
    });
  });
});
