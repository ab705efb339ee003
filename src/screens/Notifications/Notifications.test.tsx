import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { NotificationsScreen } from ".";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { queryClient } from "../../cache/queryClient";
import { createDirectoryKey } from "../../cache/queryKeys";

beforeEach(() => {
  signInAs("parent");
});

describe("NotificationsScreen", () => {
  it("marks only the pressed notification as read", async () => {
    testEnvironment.api.notifications.addNotification({ title: "First" });
    testEnvironment.api.notifications.addNotification({ title: "Second" });
    await renderScreen(NotificationsScreen);

    await userEvent.press(await screen.findByText("Second"));

    await waitFor(() => expect(screen.getAllByText("New").length).toBe(1));
  });

  it("opens the pressed notification's screen", async () => {
    const { title } = testEnvironment.api.notifications.addNotification({
      kind: "tuitionChange",
      academyId: "academy",
    });
    const { navigationActions } = await renderScreen(NotificationsScreen);

    await userEvent.press(await screen.findByText(title));

    expect(navigationActions).toMatchObject([{ payload: { name: "AcademyDetail" } }]);
  });

  it("invalidates the queries that the pressed notification reports on", async () => {
    const queryKey = createDirectoryKey("academy", "academy");
    queryClient.setQueryData(queryKey, {});
    const { title } = testEnvironment.api.notifications.addNotification({ kind: "tuitionChange" });
    await renderScreen(NotificationsScreen);

    await userEvent.press(await screen.findByText(title));

    await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
  });

  it("marks all notifications as read", async () => {
    testEnvironment.api.notifications.addNotification();
    testEnvironment.api.notifications.addNotification();
    await renderScreen(NotificationsScreen);

    await userEvent.press(await screen.findByText("Mark all read"));

    await waitFor(() => expect(screen.queryByText("New")).not.toBeOnTheScreen());
  });

  it("links to Settings when the permission is denied", async () => {
    testEnvironment.services.notifications.getPermission.mockResolvedValue("denied");
    await renderScreen(NotificationsScreen);

    await userEvent.press(await screen.findByText("Open settings"));

    expect(testEnvironment.services.systemApps.openSettings).toHaveBeenCalled();
  });
});
