import { expect, test } from "../support/fixtures";
import { createReceivedInquiry } from "../support/inquiries";
import { getSampleAcademy } from "../support/sampleAcademies";

const LONG_NAME = "대치동에서쌍둥이남매를키우고있는김수한무거북이와두루미삼천갑자동방삭의어머님";

test("inquiry form and sent list", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("parent") });
  await app.openScreen("SentInquiries");
  await expect(page.getByText(t("inquiries.sent.stage.enrolled"))).toBeVisible();
  await captureScreen("inquiries-sent-loaded");

  const academy = await getSampleAcademy(server, "한걸음수학학원");
  await app.openScreen("AcademyDetail", { academyId: academy.id });
  await captureScreen("inquiries-detail-verified");
  await app.pressButton(t("inquiries.open"));
  await expect(page.getByLabel(t("inquiries.form.name"))).not.toBeEmpty();
  await captureScreen("inquiries-form-prefilled");
  await app.simulateDevice({ isOffline: true });
  await captureScreen("inquiries-form-offline");
});

test("a guest's inquiry form", async ({ app, server, t, captureScreen }) => {
  const { id: academyId, name } = await getSampleAcademy(server, "생각나무수학교습소");
  await app.launch();
  await app.openScreen("AcademyDetail", { academyId });
  await captureScreen("inquiries-detail-unverified");
  await app.openScreen("InquiryForm", { academyId, academyName: name });
  await app.pressButton(t("inquiries.form.signInAndSend"));
  await captureScreen("inquiries-form-invalid");
});

test("inquiry board", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openTab("Home");
  await expect(page.getByText(t("inquiries.task.title", { count: 3 }))).toBeVisible();
  await captureScreen("inquiries-home-task");
  await app.pressButton(t("inquiries.title"));
  await captureScreen("inquiries-board-new");
  await app.pressButton(t("inquiries.archive.title"));
  await captureScreen("inquiries-archive-loaded");
  await app.pressButton(t("common.back"));

  // The phone stays offline, so the move does not change the shared sample data.
  await app.simulateDevice({ isOffline: true });
  const stage = t("inquiries.stage.contacted");
  await app.pressButton(t("inquiries.board.moveLabel", { name: "유나 어머님", stage }));
  await page.getByRole("radio", { name: stage }).click();
  await expect(page.getByText(t("common.pending"))).toBeInViewport();
  await page.getByText(t("common.pending")).hover();
  await captureScreen("inquiries-board-pending");
  await app.pressButton(t("inquiries.board.openLabel", { name: "태오 아버님" }));
  await page.getByLabel(t("inquiries.note.label")).hover();
  await captureScreen("inquiries-board-sheet");
});

test("enrolled inquiries", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("InquiryBoard");
  await page.getByRole("radio", { name: t("inquiries.stage.enrolled") }).click();
  await expect(page.getByText(t("roster.form.add")).first()).toBeInViewport({ ratio: 1 });
  await captureScreen("inquiries-board-enrolled");
});

test("long names and a deleted sender", async ({ app, page, server, t, captureScreen }) => {
  const { director, parent } = await createReceivedInquiry(server, "긴이름문의학원", {
    name: LONG_NAME,
  });
  await app.launch({ user: director });
  await app.openScreen("InquiryBoard");
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen("inquiries-board-long");

  await server.callApi(parent, "deleteAccount", {});
  await app.restart();
  await app.openScreen("InquiryBoard");
  await expect(page.getByText(t("inquiries.deletedSender"))).toBeVisible();
  await captureScreen("inquiries-board-erased");
});

for (const [name, screen, operationId, emptyTitleKey] of [
  ["inquiries-board", "InquiryBoard", "getInquiryBoard", "inquiries.board.empty.new.title"],
  ["inquiries-archive", "InquiryArchive", "listArchivedInquiries", "inquiries.archive.emptyTitle"],
  ["inquiries-sent", "SentInquiries", "listSentInquiries", "inquiries.sent.emptyTitle"],
  ["price-position", "PricePosition", "getPricePosition", "pricePosition.emptyTitle"],
] as const) {
  const createUser = async (server) =>
    screen === "SentInquiries"
      ? server.createUser("parent")
      : (await server.createAcademyOwner("새싹상담학원")).director;

  test(`${screen} without data`, async ({
    app,
    page,
    server,
    t,
    captureScreen,
    captureLoadingAndError,
  }) => {
    const user = await createUser(server);
    await captureLoadingAndError(name, operationId, async () => {
      await app.launch({ user });
      await app.openScreen(screen);
    });

    await page.unrouteAll();
    await app.pressButton(t("common.tryAgain"));
    await expect(page.getByText(t(emptyTitleKey))).toBeVisible();
    await captureScreen(`${name}-empty`);
  });
}

test("price position", async ({ app, page, server, t, captureScreen }) => {
  async function selectWithOverride(gradeBand, getChanges) {
    await page.route(/price-position/, async (route) => {
      const response = await route.fetch();
      const { position, ...report } = await response.json();
      await route.fulfill({
        response,
        json: { ...report, position: { ...position, ...getChanges(position) } },
      });
    });
    await page.getByRole("radio", { name: t(`domain.gradeBand.${gradeBand}`) }).click();
  }

  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("PricePosition");
  await expect(page.getByText(t("pricePosition.editTuition"))).toBeVisible();
  await captureScreen("price-position-loaded");

  await selectWithOverride("middle", ({ neighborhood }) => ({
    neighborhood: { ...neighborhood, level: "sigungu", areaName: "강남구" },
  }));
  await expect(page.getByText(t("pricePosition.chart.average.sigungu"))).toBeVisible();
  await captureScreen("price-position-district");

  await selectWithOverride("high", () => ({
    monthlyTotalKRW: 27_118_200,
    neighborhood: null,
    city: null,
  }));
  await expect(page.getByText(t("pricePosition.rank.unknown"))).toBeVisible();
  await app.simulateDevice({ isOffline: true });
  await captureScreen("price-position-small-sample-offline");
});

test("phone inquiry", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: (await server.createAcademyOwner("새싹영어학원")).director });
  await app.openScreen("InquiryBoard");
  await app.pressButton(t("inquiries.byPhone.add"));
  await page.getByLabel(t("inquiries.byPhone.name")).fill("시윤 할머님");
  await page.getByLabel(t("inquiries.byPhone.phone")).fill("01000003599");
  await captureScreen("phone-inquiry-form");
  await app.pressButton(t("common.save"));
  await page.getByRole("article").waitFor();
  await captureScreen("phone-inquiry-card");
});
