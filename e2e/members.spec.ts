import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";
import {
  addMember,
  createAcademyWithClass,
  inviteMember,
  pressRow,
  submitInviteCode,
} from "./support/members";
import { listPushes } from "./support/pushes";
import type { ServerDriver, TestUser } from "./support/ServerDriver";
import { signUp } from "./support/signIn";
import { getSampleAcademy } from "./support/sampleAcademies";
import { fillBusinessFields, getTestRegistry } from "./support/verification";

async function tapFirstPush(app: AppDriver, server: ServerDriver, user: TestUser) {
  await expect.poll(() => listPushes(server, user)).toHaveLength(1);
  await app.simulateDevice({ tappedNotification: (await listPushes(server, user))[0] });
}

async function launchWithPushToken(app: AppDriver, user: TestUser) {
  const registration = app.page.waitForResponse((response) =>
    response.url().includes("push-token"),
  );
  await app.launch({ user });
  await registration;
}

test.describe("members", { tag: "@members" }, () => {
  test("an invite assigns the chosen class", async ({ app, page, server, t }) => {
    const { director } = await createAcademyWithClass(server, "초대수학학원");
    await app.launch({ user: director });
    await pressRow(app, t("members.title"));

    await app.pressButton(t("members.invite.action"));
    await page.getByRole("textbox", { name: t("members.form.name") }).fill("정 선생님");
    await page.getByRole("checkbox", { name: "중1 A반" }).click();
    await app.pressButton(t("members.invite.submit"));

    const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
    const user = await server.createUser("director");
    await server.callApi(user, "acceptMemberInvite", { body: { code } });
    expect((await server.callApi(user, "listMemberships", {})).memberships).toMatchObject([
      { role: "instructor", classes: [{ name: "중1 A반" }] },
    ]);
  });

  test("a new user joins by code and can read only their class", async ({
    app,
    page,
    server,
    t,
  }) => {
    const owned = await createAcademyWithClass(server, "합류수학학원");
    const code = await inviteMember(server, owned, { classIds: [owned.classId] });

    await app.launch();
    await app.openTab("More");
    await pressRow(app, t("members.accept.entry"));
    await submitInviteCode(app, t, code);
    await signUp({ app, server, t });
    await app.pressButton(t("members.accept.submit"));
    await app.pressButton(t("roster.title"));

    await expect(page.getByText("강하린")).toBeVisible();
    await expect(page.getByText("박도윤")).toHaveCount(0);
  });

  test("a removal erases the academy from the member's phone", async ({ app, page, server, t }) => {
    const owned = await server.createAcademyOwner("퇴사수학학원");
    const user = await server.createUser("director");
    await addMember(server, owned, user);
    await launchWithPushToken(app, user);
    await expect(page.getByText(t("myAcademy.ownClasses.title"))).toBeVisible();
    const path = { academyId: owned.academy.id };
    const { members } = await server.callApi(owned.director, "listMembers", { path });

    await server.callApi(owned.director, "removeMember", {
      path: { ...path, memberId: members[1]?.id ?? "" },
    });
    await tapFirstPush(app, server, user);
    await app.openTab("Home");

    await expect(page.getByText(t("verification.intro.title"))).toBeVisible();
  });

  test("the change record lists a new role", async ({ app, page, server, t }) => {
    const owned = await server.createAcademyOwner("승진수학학원");
    await addMember(server, owned, await server.createUser("director"));
    await app.launch({ user: owned.director });
    await app.openScreen("Members");

    await pressRow(app, "정 선생님");
    await page.getByRole("radio", { name: t("members.role.manager") }).click();
    await app.pressButton(t("common.save"));
    await pressRow(app, t("members.changes.caption"));

    await expect(page.getByText("Instructor → Manager")).toBeVisible();
  });

  test("a member leaves", async ({ app, page, server, t }) => {
    const user = await server.createUser("director");
    await addMember(server, await server.createAcademyOwner("이직수학학원"), user);
    await app.launch({ user });
    await app.openScreen("Members");

    await pressRow(app, t("members.leaving.action"));
    await app.pressButton(t("members.leaving.confirm"));

    await expect(page.getByText(t("verification.intro.title"))).toBeVisible();
  });

  test("an offline switch of mode survives reconnecting", async ({ app, page, server, t }) => {
    const { parent } = await server.createFamily();
    await addMember(server, await server.createAcademyOwner("겸업수학학원"), parent);
    await app.launch({ user: parent });
    await app.openTab("Home");
    await pressRow(app, t("members.switcher.title"));
    await app.simulateDevice({ isOffline: true });

    await page.getByRole("radio", { name: "겸업수학학원" }).click();
    await expect(page.getByText(t("myAcademy.ownClasses.title"))).toBeVisible();
    await app.simulateDevice({ isOffline: false });

    await expect
      .poll(() => server.callApi(parent, "getProfile", {}))
      .toMatchObject({ role: "director" });
  });

  test("a push opens in its own academy", async ({ app, page, server, t }) => {
    const second = await server.createAcademyOwner("둘째수학학원");
    const { parent } = await server.createFamily();
    await addMember(server, await server.createAcademyOwner("첫째수학학원"), parent);
    await addMember(server, second, parent);
    await launchWithPushToken(app, parent);
    const path = { academyId: second.academy.id };
    const { members } = await server.callApi(second.director, "listMembers", { path });

    await server.callApi(second.director, "updateMember", {
      path: { ...path, memberId: members[1]?.id ?? "" },
      body: { role: "manager" },
    });
    await tapFirstPush(app, server, parent);

    await expect(page.getByText("둘째수학학원", { exact: true })).toBeVisible();
    await expect(
      page.getByRole("heading", { name: t("myAcademy.greeting.manager") }),
    ).toBeVisible();
  });

  for (const role of ["manager", "instructor"] as const) {
    test(`the ${role}'s screens receive no 403 response`, async ({ app, page, server, t }) => {
      const refusedUrls: string[] = [];
      page.on("response", (response) => {
        if (response.status() === 403) refusedUrls.push(response.url());
      });
      const tiles = [t("roster.title"), t("notices.title"), t("grades.title"), t("reports.tile")];
      if (role === "manager") tiles.push(t("inquiries.title"), t("listing.timetable.title"));
      await app.launch({ user: await server.getSampleUser(role) });

      for (const tile of tiles) {
        await app.pressButton(tile);
        await expect(page.getByRole("progressbar")).toHaveCount(0);
        await app.pressButton(t("common.back"));
      }

      expect(refusedUrls).toEqual([]);
    });
  }
});

test("shows a parent the status of a verification from Academy Detail", async ({
  app,
  page,
  server,
  t,
}) => {
  const { id: academyId } = await getSampleAcademy(server, "생각나무수학교습소");
  const registry = await getTestRegistry(server);
  await app.launch({ user: await server.createUser("parent") });
  await app.openScreen("AcademyDetail", { academyId });
  await app.pressButton(t("academyDetail.directorPrompt"));
  await fillBusinessFields(app, t, { ...registry, businessNo: registry.numbers.unrelated });

  await app.pressButton(t("verification.form.submit"));

  await expect(page.getByText(t("verification.reason.operatorReview.title"))).toBeVisible();
});
