import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures";
import { listPushes } from "./support/pushes";
import { fillVerificationForm, fillStudyRoomForm, getTestRegistry } from "./support/verification";

test(
  "a tuition change is pushed to a parent who saved the academy",
  { tag: "@acceptance-08" },
  async ({ app, page, server }) => {
    const { director, academy } = await server.createAcademyOwner("알림확인학원");
    const path = { academyId: academy.id };
    await server.callApi(director, "saveCourses", {
      path,
      body: {
        courses: [
          {
            id: randomUUID(),
            name: "중등 코딩",
            subjects: ["coding"],
            gradeBands: [],
            monthlyFeeKRW: 300_000,
            monthlyMinutes: null,
            extras: [],
            isRegular: true,
          },
        ],
        deletedCourseIds: [],
      },
    });
    const parent = await server.createUser("parent");
    await app.launch({ user: director });
    await server.callApi(parent, "addFavorite", { path });

    await app.openTab("Home");
    await app.pressButton("Listing");
    await page.getByRole("button", { name: "Courses and tuition" }).click();
    await page.getByRole("button", { name: "중등 코딩" }).click();
    await page.getByRole("textbox", { name: "Monthly fee" }).fill("320000");
    await app.pressButton("Done");
    await app.pressButton("Save 1 change");

    await expect
      .poll(() => listPushes(server, parent))
      .toMatchObject([
        { body: "중등 코딩: 300,000원 → 320,000원", data: { kind: "tuitionChange" } },
      ]);
  },
);

test(
  "a number with a bad checksum is rejected before any outside call",
  { tag: "@acceptance-10" },
  async ({ app, page, server, t }) => {
    const registry = await getTestRegistry(server);
    const businessNo = "9999100015";
    await app.launch({ user: await server.createUser("director") });
    await app.openTab("Home");

    await fillVerificationForm(app, t, {
      ...registry,
      academyName: registry.tradeName,
      businessNo,
    });
    await app.pressButton("Submit");

    await expect(page.getByText("That isn't a valid business number.")).toBeVisible();
    expect((await getTestRegistry(server)).requestedNumbers).not.toContain(businessNo);
  },
);

test("a director corrects a rejected verification and is verified", async ({
  app,
  page,
  server,
  t,
}) => {
  const { representativeName, numbers } = await getTestRegistry(server);
  const academyName = `인증확인학원 ${randomUUID().slice(0, 8)}`;
  await server.postDevRoute("/verifiable-academies", { name: academyName });
  await app.launch({ user: await server.createUser("director") });
  await app.openTab("Home");
  await fillVerificationForm(app, t, {
    academyName,
    businessNo: numbers.matching,
    representativeName,
    openingDate: "20190403",
  });
  await app.pressButton("Submit");
  await expect(page.getByText("The details don't match")).toBeVisible();

  await app.pressButton("Edit and resubmit");
  await page.getByRole("textbox", { name: "Opening date" }).fill("2019년 3월 4일");
  await app.pressButton("Submit");

  await expect(page.getByRole("heading", { name: "Hello, Director" })).toBeVisible();
});

test("an approved study room is published without its unit number", async ({
  app,
  page,
  server,
  t,
}) => {
  const registry = await getTestRegistry(server);
  const user = await server.createUser("director");
  await app.launch({ user });
  await app.openTab("Home");
  const businessNo = registry.numbers.matching;
  await fillStudyRoomForm(app, t, { ...registry, academyName: "도담공부방", businessNo });
  await app.pressButton("Submit");
  await expect(page.getByText(t("verification.reason.operatorReview.title"))).toBeVisible();

  await server.postDevRoute("/verification-decisions", { userId: user.id, decision: "approve" });

  const { memberships } = await server.callApi(user, "listMemberships", {});
  await app.openScreen("AcademyDetail", { academyId: memberships[0].academy.id });
  await expect(
    page.getByText("서울특별시 강남구 삼성로 212", { exact: true }).first(),
  ).toBeVisible();
});

test("an offline profile edit reaches Academy Detail", async ({ app, page, server }) => {
  const { director } = await server.createAcademyOwner("소개확인학원");
  const introduction = "한 반에 여섯 명까지만 가르쳐요.";
  await app.launch({ user: director });
  await app.openScreen("Listing");
  await page.getByRole("button", { name: "Profile" }).click();

  await app.simulateDevice({ isOffline: true });
  await page.getByRole("textbox", { name: "Introduction" }).fill(introduction);
  await app.pressButton("Save");
  await expect(page.getByText("pending")).toBeVisible();
  await app.simulateDevice({ isOffline: false });
  await expect(page.getByText("pending")).toBeHidden();
  await app.pressButton("See what parents see");

  await expect(page.getByText("See what parents see")).toBeHidden();
  await expect(page.getByText(introduction).filter({ visible: true })).toBeVisible();
});

test("setting the entrance removes its task from My Academy", async ({ app, page, server, t }) => {
  const { director } = await server.createAcademyOwner("입구확인학원");
  await app.launch({ user: director });
  await app.openTab("Home");
  const task = page.getByRole("button", { name: t("entrance.task.title"), includeHidden: true });
  await task.click();

  for (const label of ["Set the entrance", "My location", "Save"]) await app.pressButton(label);
  await page.getByRole("button", { name: t("entrance.print") }).waitFor();
  await app.openTab("Home");

  await expect(task).toHaveCount(0);
});
