import { onlineManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { t } from "i18next";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { useSessionStore } from "../../state/session";
import { enqueueEdit } from "../../sync/editQueue";
import { KioskSetupScreen } from ".";

async function startKiosk() {
  await pressButton("Sign out and start");
  await pressButton("Start");
}

it("replaces the user's session with a kiosk session", async () => {
  await renderMemberScreen(KioskSetupScreen);

  await startKiosk();

  await waitFor(() =>
    expect(useSessionStore.getState()).toMatchObject({
      session: null,
      kiosk: { token: "kiosk-token" },
    }),
  );
});

it("warns about a pending edit", async () => {
  await renderMemberScreen(KioskSetupScreen);

  act(() => {
    onlineManager.setOnline(false);
    enqueueEdit({
      operationId: "updateInquiry",
      input: { path: { academyId: "academy", inquiryId: "inquiry" }, body: {} },
      label: "Harin",
    });
  });

  expect(
    await screen.findByText(t("account.signOut.unsavedEdits", { count: 1 })),
  ).toBeOnTheScreen();
});
