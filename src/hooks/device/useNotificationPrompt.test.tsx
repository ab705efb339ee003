import { screen, userEvent } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { Button } from "../../components/ui/Button";
import { useNotificationPrompt } from "./useNotificationPrompt";

const DIALOG_TITLE = "Turn on notifications?";

function PromptButton() {
  const promptForNotifications = useNotificationPrompt();
  return <Button label="Favorite" onPress={() => promptForNotifications("favorite")} />;
}

async function triggerPrompt(permissionStatus) {
  testEnvironment.services.notifications.getPermission.mockResolvedValue(permissionStatus);
  await renderScreen(PromptButton);
  await userEvent.press(screen.getByText("Favorite"));
}

describe("useNotificationPrompt", () => {
  it.each([
    { label: "Turn on", expectedCount: 1 },
    { label: "Not now", expectedCount: 0 },
  ])("shows $expectedCount system prompts after $label", async ({ label, expectedCount }) => {
    await triggerPrompt("undetermined");

    await userEvent.press(await screen.findByText(label));

    expect(testEnvironment.services.notifications.requestPermission).toHaveBeenCalledTimes(
      expectedCount,
    );
  });

  it("explains a reason only once", async () => {
    await triggerPrompt("undetermined");
    await userEvent.press(await screen.findByText("Not now"));

    await userEvent.press(await screen.findByText("Favorite"));

    expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen();
  });

  it.each(["granted", "denied"])("shows no dialog when the permission is %s", async (status) => {
    await triggerPrompt(status);

    expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen();
  });
});
