import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { pressButton } from "../../test/pressButton";
import { renderScreen } from "../../test/renderScreen";
import { refuseOperation, signInAs, testEnvironment } from "../../test/testEnvironment";
import { TERMS_VERSION } from "../api/legalTexts";
import { useProfile } from "../hooks/api/useProfile";
import { useAppUpdateStore } from "../state/appUpdate";
import { useQueuedEditsStore } from "../state/queuedEdits";
import { enqueueEdit } from "../sync/editQueue";
import { TabsGate } from "./TabsGate";

function GatedTabs() {
  const displayName = useProfile().data?.displayName;
  return (
    <TabsGate>
      <Text>Tabs of {displayName}</Text>
    </TabsGate>
  );
}

async function renderTermsGate(role = "parent") {
  signInAs(role);
  testEnvironment.api.account.profile.pendingTermsVersion = TERMS_VERSION;
  const result = await renderScreen(GatedTabs);
  await screen.findByText("Our terms have changed");
  return result;
}

function renderUpdateGate(role = "parent") {
  signInAs(role);
  useAppUpdateStore.setState({ isRequired: true });
  return renderScreen(GatedTabs);
}

describe.each([
  ["terms", renderTermsGate],
  ["update", renderUpdateGate],
])("the %s screen", (_name, renderGate) => {
  it("opens the student's alarm with one press", async () => {
    const { navigationActions } = await renderGate("student");

    await pressButton("Alarm");

    expect(navigationActions).toMatchObject([{ payload: { name: "Alarm" } }]);
  });

  it("opens a child's active alarm with one press", async () => {
    testEnvironment.api.handlers.listChildSafetyStatuses = () => ({
      items: [
        {
          childId: "child",
          childName: "Minjun",
          alarmAt: new Date().toISOString(),
          shareStatus: null,
        },
      ],
    });
    const { navigationActions } = await renderGate();

    await pressButton(/Minjun/);

    expect(navigationActions).toMatchObject([{ payload: { name: "ChildAlarm" } }]);
  });
});

describe("changed terms", () => {
  it("returns to the tabs after the acceptance", async () => {
    await renderTermsGate();
    for (const checkbox of screen.getAllByRole("checkbox")) await fireEventAsync.press(checkbox);

    await pressButton("Agree and continue");

    expect(await screen.findByText("Tabs of Haneul")).toBeOnTheScreen();
  });

  it("opens the account deletion for a user who declines", async () => {
    const { navigationActions } = await renderTermsGate();

    await pressButton("I don't agree");
    await pressButton("Delete account");

    expect(navigationActions).toMatchObject([{ payload: { name: "DeleteAccount" } }]);
  });

  it("keeps the tabs when the build lacks the pending version", async () => {
    signInAs("parent");
    testEnvironment.api.account.profile.pendingTermsVersion = "2099-01-01";

    await renderScreen(GatedTabs);

    expect(await screen.findByText("Tabs of Haneul")).toBeOnTheScreen();
  });
});

describe("appUpdateRequired", () => {
  it("keeps the queued edit pending", async () => {
    signInAs("parent");
    refuseOperation("updateChild", 429, "appUpdateRequired");
    await renderScreen(GatedTabs);
    const input = { path: { childId: "child" }, body: { name: "Minjun" } };

    await act(async () => enqueueEdit({ operationId: "updateChild", input, label: "Minjun" }));

    await screen.findByText("Time to update");
    expect(useQueuedEditsStore.getState().edits).toMatchObject([{ status: "pending" }]);
  });

  it("opens the platform's store", async () => {
    await renderUpdateGate();

    await pressButton("Update");

    expect(testEnvironment.services.systemApps.openUrl).toHaveBeenCalledWith(
      "https://store.example.com/ios",
    );
  });
});
