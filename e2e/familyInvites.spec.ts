import type { AppDriver } from "./support/AppDriver";
import { createUnlinkedRoster } from "./support/familyInvites";
import { expect, test } from "./support/fixtures";
import type { ServerDriver } from "./support/ServerDriver";
import { openSharedPdf, readQrCode } from "./support/sharedPdf";
import { signUp } from "./support/signIn";

/** Prints every slip from the roster, in two taps. */
async function printSlips(app: AppDriver, server: ServerDriver) {
  const { director } = await createUnlinkedRoster(server, "초대장수학학원");
  await app.launch({ user: director });
  await app.openScreen("Roster");
  await app.pressButton("Invite families · 9 to go");
  await app.pressButton("Print 9 invite slips");
  const slips = (await openSharedPdf(app.page)).getByRole("article");
  const firstLink = await readQrCode(slips.first());
  await app.page.bringToFront();
  return { slips, firstLink };
}

test.describe("family invites", { tag: "@bulk-invite" }, () => {
  test("prints a slip with a distinct code for each student", async ({ app, server }) => {
    const { slips } = await printSlips(app, server);

    const codes = await slips.getByText(/^\w{5}-\w{5}$/).allTextContents();

    expect(new Set(codes).size).toBe(9);
  });

  test("links a family by a slip that was printed before a text message", async ({
    app,
    page,
    server,
    t,
  }) => {
    const { firstLink } = await printSlips(app, server);
    await page.getByRole("button", { name: "Text the invite for 강하린" }).click();
    await expect
      .poll(async () => (await app.getSystemCalls()).at(-1)?.name)
      .toBe("openTextMessage");
    const { parent, child } = await server.createFamily();
    await app.launch({ user: parent });

    await app.simulateDevice({ openedLink: firstLink });
    await page.getByRole("radio", { name: child.name }).click();
    await app.pressButton(t("roster.accept.submit"));

    await expect(page.getByText(t("roster.accept.doneTitle"), { exact: true })).toBeVisible();
  });

  test("opens the invite after a guest's cold start and sign-up", async ({
    app,
    page,
    server,
    t,
  }) => {
    const { firstLink } = await printSlips(app, server);

    await app.launch({ simulation: { openedLink: firstLink } });
    await app.pressButton("Sign in to see the invite");
    await signUp({ app, server, t });

    await expect(page.getByText("강하린")).toBeVisible();
  });

  test("offers the app in a browser without sending the code", async ({ app, page, server }) => {
    const { firstLink } = await printSlips(app, server);
    const { hash, pathname, search } = new URL(firstLink);

    await page.goto(firstLink);

    expect(pathname + search).toBe("/invite");
    await expect(page.getByRole("link", { name: "Open the invite in the app" })).toHaveAttribute(
      "href",
      `hakwongil://invite${hash}`,
    );
  });
});
