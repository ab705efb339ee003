import { FamilyDriver } from "./support/FamilyDriver";
import { expect, test } from "./support/fixtures";
import { signIn, signUp } from "./support/signIn";

test("a guest's favorite is saved after signing up", async ({ app, page, server, t }) => {
  const { academy } = await server.createAcademyOwner("하트수학학원");
  await app.launch();
  await app.openScreen("AcademyDetail", { academyId: academy.id });

  await app.pressButton("Add to favorites");
  await signUp({ app, server, t });

  await expect(page.getByRole("button", { name: "Remove from favorites" })).toBeVisible();
  await app.openScreen("Favorites");
  await expect(page.getByRole("article")).toContainText(academy.name);
});

test("a pending edit survives an expired session", async ({ app, page, server, t }) => {
  const { academy } = await server.createAcademyOwner("대기수학학원");
  const user = await server.createUser("parent");
  const { email } = await server.callApi(user, "getProfile", {});
  await app.launch({ user });
  await app.openScreen("AcademyDetail", { academyId: academy.id });
  await expect(page.getByRole("button", { name: "Add to favorites" })).toBeVisible();
  await app.simulateDevice({ isOffline: true });
  await app.pressButton("Add to favorites");

  await server.callApi(user, "signOut", {});
  await app.simulateDevice({ isOffline: false });
  await expect(page.getByText("Your session ended.")).toBeVisible();
  await signIn({ app, server, t }, email);
  await expect(page.getByText("Check your email")).toHaveCount(0);

  await app.openScreen("Favorites");
  await expect(page.getByRole("article").filter({ hasText: academy.name })).toBeVisible();
});

test.describe("a form that is open when the session expires", () => {
  async function expireSession({ app, server }, user) {
    await app.simulateDevice({ isOffline: true });
    await server.callApi(user, "signOut", {});
    await app.simulateDevice({ isOffline: false });
  }

  test("keeps its input for the same account", async ({ app, page, server, t }) => {
    const { parent } = await server.createFamily();
    const { email } = await server.callApi(parent, "getProfile", {});
    const family = new FamilyDriver(app, t);
    await family.openDashboard(parent);
    await app.pressButton("Add child");
    await family.fillField("Name", "Seojun");

    await expireSession({ app, server }, parent);
    await signIn({ app, server, t }, email);

    await expect(page.getByRole("textbox", { name: "Name", exact: true })).toHaveValue("Seojun");
  });

  test("closes for another account", async ({ app, page, server, t }) => {
    const { parent, child } = await server.createFamily();
    await app.launch({ user: parent });
    await app.openScreen("EnrollmentForm", { childId: child.id });
    await new FamilyDriver(app, t).fillEnrollment("Bareun Math", "250,000");

    await expireSession({ app, server }, parent);
    await signUp({ app, server, t });

    await expect(page.getByRole("tab", { name: "Search" })).toBeVisible();
    await expect(page.getByLabel(t("family.fees.amount"), { exact: true })).toHaveCount(0);
  });
});

test("a second account has none of the first account's data", async ({ app, page, server, t }) => {
  const { academy } = await server.createAcademyOwner("첫계정수학학원");
  const { parent, child } = await server.createFamily();
  const entry = {
    academyId: academy.id,
    courseId: null,
    hours: null,
    coveredHours: null,
    quotedFeeKRW: null,
    addedExtras: [],
  };
  await server.callApi(parent, "addFavorite", { path: { academyId: academy.id } });
  await server.callApi(parent, "saveComparison", { body: { entries: [entry] } });
  await app.launch({ user: parent });
  await app.openTab("Compare");
  await expect(page.getByLabel(academy.name).first()).toBeVisible();
  await app.openScreen("MyInfo");
  await expect(page.getByText(child.name)).toBeVisible();

  await app.pressButton("Sign out");
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await app.openScreen("SignIn");
  await signUp({ app, server, t });
  await app.openScreen("Favorites");

  await expect(page.getByText("No favorites yet")).toBeVisible();
  await expect(page.getByLabel(academy.name)).toHaveCount(0);
  const storedText = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(storedText).not.toMatch(new RegExp([parent.id, parent.token, child.id].join("|")));
});

test("a child pairs by scanning the guardian's code", async ({
  app,
  page,
  server,
  secondApp: childApp,
}) => {
  const { parent, child } = await server.createFamily();
  await app.launch({ user: parent });
  await app.openScreen("ChildDetail", { childId: child.id });
  await page.getByRole("button", { name: "Pair a phone" }).click();
  await app.pressButton("Create pairing code");
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();

  await childApp.launch({ simulation: { qrPayload: code } });
  await childApp.openScreen("SignIn");
  await childApp.page.getByRole("button", { name: "Use a pairing code" }).click();
  await childApp.pressButton("Scan QR code");

  await expect(childApp.page.getByText("You're paired!").first()).toBeVisible();
  await expect(page.getByText("Phone paired!")).toBeVisible();
});
