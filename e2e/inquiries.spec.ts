import { expect, test } from "./support/fixtures";
import { createReceivedInquiry } from "./support/inquiries";
import { listPushes } from "./support/pushes";
import { signUp } from "./support/signIn";

async function listInquiries(server, { director, academy }) {
  const path = { academyId: academy.id };
  return (await server.callApi(director, "getInquiryBoard", { path })).items;
}

test(
  "a stage persists after the app is reopened",
  { tag: "@acceptance-09" },
  async ({ app, page, server }) => {
    const owner = await createReceivedInquiry(server, "단계이동학원");
    await app.launch({ user: owner.director });
    await app.openTab("Home");
    await page.getByRole("button", { name: "1 new inquiry" }).click();

    await app.pressButton("Move Harin to Contacted");
    await page.getByRole("radio", { name: "Contacted 1" }).click();
    await app.pressButton("Move Harin to Enrolled");
    await expect.poll(() => listInquiries(server, owner)).toMatchObject([{ stage: "enrolled" }]);
    await app.restart();

    await app.openTab("Home");
    await app.pressButton("Inquiries");
    await page.getByRole("radio", { name: "Enrolled 1" }).click();
    await expect(page.getByRole("article").filter({ hasText: "Harin" })).toBeInViewport();
  },
);

test("a move made offline is pending until the phone reconnects", async ({
  app,
  page,
  server,
  t,
}) => {
  const owner = await createReceivedInquiry(server, "오프라인상담학원");
  await expect.poll(() => listPushes(server, owner.director)).toHaveLength(1);
  const [tappedNotification] = await listPushes(server, owner.director);
  await app.launch({ user: owner.director, simulation: { tappedNotification } });
  await expect(page.getByRole("radio", { name: "New 1" })).toBeVisible();
  await app.simulateDevice({ isOffline: true });

  await app.pressButton("Move Harin to Contacted");
  await page.mouse.wheel(page.viewportSize().width, 0);
  await expect(page.getByRole("article")).toContainText(t("common.pending"));
  await app.simulateDevice({ isOffline: false });

  await expect(page.getByRole("article")).not.toContainText(t("common.pending"));
  expect(await listInquiries(server, owner)).toMatchObject([{ stage: "contacted" }]);
});

test("a guest's inquiry is sent as typed after sign-up", async ({ app, page, server, t }) => {
  const owner = await server.createAcademyOwner("손님문의학원");
  await app.launch();
  await app.openScreen("AcademyDetail", { academyId: owner.academy.id });
  await app.pressButton("Inquire");
  await page.getByLabel(t("inquiries.form.name")).fill("Jiwoo's mom");
  await page.getByLabel("Phone number").fill("+82 10-0000-0352");
  await page.getByRole("radio", { name: t("domain.childGrade.middle1"), exact: true }).click();
  await page.getByLabel("Message").fill("Can we visit on Friday?");

  await app.pressButton("Sign in and send");
  await signUp({ app, server, t });

  await expect(page.getByText("Delivered")).toBeVisible();
  expect(await listInquiries(server, owner)).toMatchObject([
    {
      name: "Jiwoo's mom",
      phone: "01000000352",
      childGrade: "middle1",
      message: "Can we visit on Friday?",
    },
  ]);
});

test("Price Position compares the course of the selected grade band", async ({
  app,
  page,
  server,
  t,
}) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openTab("Home");
  await app.pressButton("Price Position");

  await page.getByRole("radio", { name: t("domain.gradeBand.high") }).click();

  await expect(page.getByText("고등 수학 정규반")).toBeVisible();
  await expect(page.getByRole("img", { name: "your range" })).toBeVisible();
});
