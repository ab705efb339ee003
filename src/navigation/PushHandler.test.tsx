import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../test/testEnvironment";
import { PushHandler } from "./PushHandler";

const PUSH_TOKEN = { platform: "android", token: "first" };

async function emitEvent(subscribe, value) {
  await act(async () => subscribe.mock.lastCall[0](value));
}

function tapPush(data) {
  return emitEvent(testEnvironment.services.notifications.subscribeToTaps, { data });
}

describe("a tapped push", () => {
  it("opens the screen of its kind", async () => {
    const { userId } = signInAs("parent");
    const { navigationActions } = await renderScreen(PushHandler);

    await tapPush({ notificationId: "1", userId, kind: "tuitionChange", academyId: "academy" });

    expect(navigationActions).toMatchObject([
      { payload: { name: "AcademyDetail", params: { academyId: "academy" } } },
    ]);
  });

  it("opens the list when its kind has no screen", async () => {
    const { userId } = signInAs("parent");
    const { navigationActions } = await renderScreen(PushHandler);

    await tapPush({ notificationId: "1", userId, kind: "unknownKind" });

    expect(navigationActions).toMatchObject([{ payload: { name: "Notifications" } }]);
  });

  it("is ignored when it belongs to another account", async () => {
    signInAs("parent");
    const { navigationActions } = await renderScreen(PushHandler);

    await tapPush({ notificationId: "1", userId: "otherUser", kind: "notice" });

    expect(navigationActions).toEqual([]);
  });

  it("is marked as read", async () => {
    const { userId } = signInAs("parent");
    const notification = testEnvironment.api.notifications.addNotification();
    await renderScreen(PushHandler);

    await tapPush({ notificationId: notification.id, userId, kind: notification.kind });

    await waitFor(() => expect(notification.isRead).toBe(true));
  });
});

describe("the push token", () => {
  const listRegisteredTokens = () =>
    testEnvironment.api.notifications.pushTokens.map(({ token }) => token);

  beforeEach(() => {
    testEnvironment.services.notifications.getPushToken.mockResolvedValue(PUSH_TOKEN);
  });

  it("is registered at sign-in", async () => {
    await renderScreen(PushHandler);

    await act(async () => signInAs("parent"));

    await waitFor(() => expect(listRegisteredTokens()).toEqual(["first"]));
  });

  it("is registered again after rotation", async () => {
    signInAs("parent");
    await renderScreen(PushHandler);
    await waitFor(() => expect(listRegisteredTokens()).toEqual(["first"]));

    await emitEvent(testEnvironment.services.notifications.subscribeToPushToken, {
      ...PUSH_TOKEN,
      token: "second",
    });

    await waitFor(() => expect(listRegisteredTokens()).toEqual(["first", "second"]));
  });

  async function resumeWithPermission(status) {
    testEnvironment.services.notifications.getPermission.mockResolvedValue(status);
    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(undefined));
  }

  it("is unregistered when the notification permission is revoked", async () => {
    signInAs("parent");
    await renderScreen(PushHandler);
    await waitFor(() => expect(listRegisteredTokens()).toEqual(["first"]));

    await resumeWithPermission("denied");

    await waitFor(() => expect(listRegisteredTokens()).toEqual([]));
  });

  it("is registered only after the notification permission is granted", async () => {
    signInAs("parent");
    await resumeWithPermission("undetermined");
    await renderScreen(PushHandler);
    await waitFor(() => expect(listRequests("unregisterPushToken")).toHaveLength(1));

    await resumeWithPermission("granted");

    await waitFor(() => expect(listRegisteredTokens()).toEqual(["first"]));
  });

  it("is registered on reconnection after a failure", async () => {
    signInAs("parent");
    const { getPushToken } = testEnvironment.services.notifications;
    getPushToken.mockRejectedValueOnce(new Error("SERVICE_NOT_AVAILABLE"));
    await renderScreen(PushHandler);
    await waitFor(() => expect(getPushToken).toHaveBeenCalled());

    await act(async () => onlineManager.setOnline(false));
    await act(async () => onlineManager.setOnline(true));

    await waitFor(() => expect(listRegisteredTokens()).toEqual(["first"]));
  });
});
