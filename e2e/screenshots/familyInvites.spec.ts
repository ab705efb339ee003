import { createUnlinkedRoster } from "../support/familyInvites";
import { expect, test } from "../support/fixtures";
import { API_PORT } from "../support/ports";
import { createRosterFamily } from "../support/roster";
import { openSharedPdf } from "../support/sharedPdf";

test("family invites", async ({ app, page, server, t, captureScreen, screenshotDirectory }) => {
  const { director } = await createUnlinkedRoster(server, "이음수학학원");
  await app.launch({ user: director });
  await app.openScreen("FamilyInvites");
  await captureScreen("family-invites-unlinked");
  await page.getByRole("button", { name: "샛별중" }).click();
  await expect(page.getByRole("radio").last()).toBeInViewport({ ratio: 1 });
  await captureScreen("family-invites-contacts");
  await page.getByRole("radio").last().click();

  await app.pressButton(t("familyInvites.print", { count: 9 }));
  const slipPage = await openSharedPdf(page);
  await slipPage.pdf({ path: `${screenshotDirectory}/family-invites-slips.pdf`, format: "A4" });
  await slipPage.close();
  await app.simulateDevice({ isOffline: true });
  await captureScreen("family-invites-offline");
});

test("family invites of the sample academy", async ({ app, server, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("Roster");
  await captureScreen("family-invites-entry");
  await app.openScreen("FamilyInvites");
  await captureScreen("family-invites");
});

test("family invites without students", async ({
  app,
  server,
  captureScreen,
  captureLoadingAndError,
}) => {
  const { director } = await server.createAcademyOwner("새싹수학학원");
  async function launchScreen() {
    await app.launch({ user: director });
    await app.openScreen("FamilyInvites");
  }
  await captureLoadingAndError("family-invites", "getRoster", launchScreen);
  await app.page.unrouteAll({ behavior: "ignoreErrors" });
  await launchScreen();
  await captureScreen("family-invites-empty");
});

test("invite link", async ({ app, page, t, captureScreen }) => {
  const link = `http://127.0.0.1:${API_PORT}/invite#ABCDE-12345`;
  await app.launch({ simulation: { openedLink: link } });
  await expect(page.getByText(t("familyInvites.link.title"))).toBeVisible();
  await captureScreen("invite-link-guest");
  await page.goto(link);
  await captureScreen("invite-link-page");
});

test("attendance number", async ({ app, page, server, t, captureScreen }) => {
  const { director, parent, child, rosterEntry } = await createRosterFamily(server, "바른수학학원");
  const label = page.getByText(t("familyInvites.attendanceNumber.label"));
  await app.launch({ user: director });
  await app.openScreen("RosterEntry", { rosterEntryId: rosterEntry.id });
  await label.scrollIntoViewIfNeeded();
  await captureScreen("attendance-number-record");
  await app.launch({ user: parent });
  await app.openScreen("ChildDetail", { childId: child.id });
  await label.scrollIntoViewIfNeeded();
  await captureScreen("attendance-number-family");
});
