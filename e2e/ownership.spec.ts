import { expect, test } from "./support/fixtures";
import { addMember, createAcademyWithClass, pressRow } from "./support/members";
import { createVerifiedAcademy } from "./support/ownership";
import { addStudent } from "./support/inbox";
import { fillBusinessFields, getTestRegistry } from "./support/verification";

test.describe("ownership transfer", { tag: "@ownership-transfer" }, () => {
  test("waits for the named member's verification", async ({ app, page, server, t }) => {
    const owned = await server.createAcademyOwner("넘기기수학학원");
    await addMember(server, owned, await server.createUser("director"), { name: "정 선생님" });
    await app.launch({ user: owned.director });
    await app.openScreen("Members");

    await pressRow(app, t("ownership.transfer.title"));
    await page.getByRole("radio", { name: "정 선생님" }).click();
    await app.pressButton(t("ownership.transfer.submit"));
    await app.pressButton(t("ownership.transfer.confirm"));

    await expect(page.getByText(t("ownership.transfer.waiting"))).toBeVisible();
  });

  test("gives the records to the verified successor", async ({ app, page, server, t }) => {
    const registry = await getTestRegistry(server);
    const owned = await createVerifiedAcademy(server, "이어받기수학학원");
    const successor = await server.createUser("director");
    await addStudent(server, owned, { name: "강하린" });
    await addMember(server, owned, successor);
    const path = { academyId: owned.academy.id };
    const { members } = await server.callApi(owned.director, "listMembers", { path });
    await server.callApi(owned.director, "nameSuccessor", {
      path,
      body: { memberId: members[1].id },
    });
    await app.launch({ user: successor });
    await app.openTab("Home");

    await app.pressButton(t("ownership.offer.accept"));
    await fillBusinessFields(app, t, { ...registry, businessNo: registry.numbers.matching });
    await app.pressButton(t("verification.form.submit"));
    await page.getByText(t("myAcademy.setup.title")).waitFor();
    await app.openScreen("Roster");

    await expect(page.getByText("강하린").last()).toBeVisible();
  });
});

test("closing returns the owner to verification", async ({ app, page, server, t }) => {
  const { director } = await createAcademyWithClass(server, "문닫는수학학원");
  await app.launch({ user: director });
  await app.openScreen("Members");

  await pressRow(app, t("ownership.closing.title"));
  await app.pressButton(t("ownership.closing.submit"));
  await app.pressButton(t("ownership.closing.confirm"));

  await expect(page.getByRole("button", { name: t("verification.intro.start") })).toBeVisible();
});
