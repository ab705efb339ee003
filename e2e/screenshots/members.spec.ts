import { expect, test } from "../support/fixtures";
import {
  createAcademyWithClass,
  inviteMember,
  pressRow,
  submitInviteCode,
} from "../support/members";
import { createOverdueFamily } from "../support/roster";

for (const role of ["director", "manager", "instructor"] as const) {
  test(`home and staff of the ${role}`, async ({ app, page, server, t, captureScreen }) => {
    await app.launch({ user: await server.getSampleUser(role) });
    const entry = page.getByRole("button", { name: t("members.title") });
    await expect(entry).toBeVisible();
    await captureScreen(`members-home-${role}`);
    await entry.evaluate((element) => element.scrollIntoView({ block: "start" }));
    await captureScreen(`members-home-${role}-end`);
    await entry.click();
    await captureScreen(`members-list-${role}`);
    await app.openScreen("ChangeRecord");
    await captureScreen(`members-changes-${role}`);
  });
}

test("inviting", async ({ app, page, server, t, captureScreen }) => {
  const { director } = await createAcademyWithClass(server, "새봄수학학원");
  await app.launch({ user: director });
  await app.openScreen("Members");
  await captureScreen("members-list-alone");
  await app.pressButton(t("members.invite.action"));
  await page.getByRole("textbox", { name: t("members.form.name") }).fill("정 선생님");
  await page.getByRole("checkbox", { name: "중1 A반" }).click();
  await captureScreen("members-invite");
  await app.pressButton(t("members.invite.submit"));
  await expect(page.getByText(t("members.invite.warning"))).toBeVisible();
  await captureScreen("members-invite-code");
  await app.pressButton(t("members.invite.done"));
  await pressRow(app, "정 선생님");
  await captureScreen("members-invite-waiting");
});

test("changing a member", async ({ app, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("Members");
  await pressRow(app, "김서연");
  await captureScreen("members-form");
  await app.pressButton(t("members.removal.action"));
  await captureScreen("members-form-removal");
});

test("joining and switching", async ({ app, page, server, t, captureScreen }) => {
  const code = await inviteMember(server, await server.createAcademyOwner("해솔영어학원"));
  await app.launch({ user: await server.createUser("director") });
  await expect(page.getByText(t("members.accept.entry"))).toBeVisible();
  await captureScreen("members-accept-entry");
  await pressRow(app, t("members.accept.entry"));
  await submitInviteCode(app, t, "AAAAA-AAAAA");
  await expect(page.getByText(/틀렸거나|no longer valid/)).toBeVisible();
  await captureScreen("members-accept-invalid");
  await submitInviteCode(app, t, code);
  await expect(page.getByText(t("members.accept.confirmTitle"))).toBeVisible();
  await captureScreen("members-accept-preview");
  await app.pressButton(t("members.accept.submit"));
  await expect(page.getByText(t("myAcademy.ownClasses.emptyCaption"))).toBeVisible();
  await captureScreen("members-home-no-classes");
  await pressRow(app, t("members.switcher.title"));
  await captureScreen("members-switcher");
  await page.getByRole("radio", { name: t("tabs.MyFamily") }).click();
  await captureScreen("members-switcher-family");
  await app.openTab("More");
  await captureScreen("members-switcher-more");
});

test("empty, loading and failed lists", async ({
  app,
  page,
  server,
  t,
  captureScreen,
  captureLoadingAndError,
}) => {
  const { director } = await server.createAcademyOwner("빈칸수학학원");
  async function launchScreen(name: "Members" | "ChangeRecord") {
    await app.launch({ user: director });
    await app.openScreen(name);
  }

  await launchScreen("ChangeRecord");
  await page.getByRole("radio", { name: t("members.changes.category.money") }).click();
  await captureScreen("members-changes-empty");
  await captureLoadingAndError("members-changes", "listChanges", () =>
    launchScreen("ChangeRecord"),
  );
  await captureLoadingAndError("members-list", "listMembers", () => launchScreen("Members"));
});

test("a closed academy, for a family", async ({ app, page, server, t, captureScreen }) => {
  const { director, parent, child, academy, rosterEntry } = await createOverdueFamily(
    server,
    "늘푸른수학학원",
  );
  await server.callApi(director, "sendNotice", {
    path: { academyId: academy.id },
    body: {
      title: "그동안 감사했습니다",
      body: "이번 달로 수업을 마칩니다.",
      rosterEntryIds: [rosterEntry.id],
    },
  });
  await server.callApi(director, "deleteAccount", {});
  await app.launch({ user: parent });
  await app.openTab("Home");
  await captureScreen("members-closed-home");
  await app.openScreen("Notifications");
  await captureScreen("members-closed-notification");
  await app.openScreen("Inbox");
  await captureScreen("members-closed-inbox");
  await app.openScreen("ChildAttendance", { childId: child.id });
  await captureScreen("members-closed-attendance");
  await app.openScreen("ChildDetail", { childId: child.id });
  await page.getByText(t("roster.links.accountClosed")).last().scrollIntoViewIfNeeded();
  await captureScreen("members-closed-child");
});
