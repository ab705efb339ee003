import type { AppDriver } from "./AppDriver";
import { createUnlinkedRoster } from "./familyInvites";
import type { SignInFixtures } from "./signIn";

/** Turns the app into a kiosk of a new academy. `attendanceNumber` is 강하린's. */
export async function setUpKiosk({ app, server, t }: SignInFixtures) {
  const { director, academy, rosterEntryId } = await createUnlinkedRoster(server, "다온수학학원");
  const { attendanceNumber } = await server.callApi(director, "getRosterEntry", {
    path: { academyId: academy.id, rosterEntryId },
  });
  await app.launch({ user: director });
  await app.openScreen("Roster");
  await app.page.getByText("강하린").waitFor();
  await app.openScreen("Members");
  await app.page.getByRole("button", { name: t("kiosk.list.add") }).click();
  await app.pressButton(t("kiosk.setup.start"));
  await app.pressButton(t("kiosk.setup.confirm"));
  await app.page.getByText(t("kiosk.prompt")).waitFor();
  return { director, attendanceNumber: String(attendanceNumber) };
}

export async function typeNumber(app: AppDriver, digits: string): Promise<void> {
  const response = app.page.waitForResponse("**/kiosk/check-in-preview");
  for (const digit of digits) await app.pressButton(digit);
  await response;
}

/** No attendance number starts with 0. */
export async function exceedWrongNumberLimit({ app, t }: SignInFixtures): Promise<void> {
  for (let index = 0; index < 6; index++) {
    await typeNumber(app, "0123");
    await app.page.getByLabel(t("kiosk.digitCount", { digitCount: 0 })).waitFor();
  }
}

/** Ends the kiosk's session on the server, without the app's knowledge. */
export async function endSessionOnServer({ app, server }: SignInFixtures): Promise<void> {
  const request = app.page.waitForRequest("**/kiosk/session");
  await app.page.reload();
  const token = (await request).headers().authorization?.replace("Bearer ", "") ?? "";
  await server.callApi({ token }, "endKioskSession", {});
}
