import { createAcademyWithPosts } from "../support/community";
import { expect, test } from "../support/fixtures";
import { createRosterFamily } from "../support/roster";
import { getSampleAcademy } from "../support/sampleAcademies";

const LONG_NAME = "대치동에서 삼남매 키우는 하준 서윤 도윤이 엄마입니다 반가워요";

test("sample reviews and questions", async ({ app, page, server, t, captureScreen }) => {
  const academy = await getSampleAcademy(server, "한걸음수학학원");
  await app.launch();
  await app.openScreen("AcademyDetail", { academyId: academy.id });
  await expect(page.getByText(t("community.reviews.write"))).toBeVisible();
  await page.getByText(t("community.reviews.title"), { exact: true }).first().click();
  await captureScreen("community-detail-reviews");
  await page.getByText(t("community.questions.title"), { exact: true }).first().click();
  await captureScreen("community-detail-questions");

  await app.pressButton(t("community.reviews.showAll", { count: 23 }));
  await captureScreen("community-reviews-loaded");
  await app.pressButton(t("community.menu.label", { name: "서윤아빠" }));
  await captureScreen("community-menu-other");
  await page.getByText(t("community.menu.report")).click();
  await expect(page.getByText(t("community.report.title"))).toBeVisible();
  await captureScreen("community-menu-report");
  await page.keyboard.press("Escape");

  await app.openScreen("Questions", { academy });
  await captureScreen("community-questions-loaded");
  await page
    .getByRole("button", { name: t("community.thread.showAll", { count: 2 }) })
    .first()
    .click();
  await captureScreen("community-thread-loaded");
  await app.simulateDevice({ isOffline: true });
  await app.openScreen("Reviews", { academy });
  await captureScreen("community-reviews-offline");
});

test("first posts", async ({ app, page, server, t, captureScreen }) => {
  const { academy, parent } = await createRosterFamily(server, "아람수학학원");
  await app.launch({ user: parent });
  await app.openScreen("AcademyDetail", { academyId: academy.id });
  await page.getByText(t("community.questions.ask")).scrollIntoViewIfNeeded();
  await captureScreen("community-detail-empty");

  await app.pressButton(t("community.reviews.write"));
  await app.pressButton(t("community.reviewForm.submit"));
  await captureScreen("community-review-form-invalid");
  await page
    .getByRole("radio", { name: t("community.reviews.ratingLabel", { rating: 4 }) })
    .click();
  await page.getByLabel(t("community.reviewForm.text")).fill("질문을 편하게 받아 주셔서 좋아요.");
  await captureScreen("community-review-form-filled");
  await app.pressButton(t("community.reviewForm.submit"));
  await page.getByText(t("community.post.own")).scrollIntoViewIfNeeded();
  await app.pressButton(t("community.menu.label", { name: "김하늘" }));
  await captureScreen("community-menu-own");
  await page.keyboard.press("Escape");

  await app.pressButton(t("community.questions.ask"));
  await captureScreen("community-question-form");
  await page.getByLabel(t("community.questionForm.text")).fill("방학 특강은 언제 시작하나요?");
  await app.pressButton(t("community.questionForm.submit"));
  await app.pressButton(t("community.thread.reply"));
  await page.getByLabel(t("community.thread.text")).fill("중등반 기준으로 궁금해요.");
  await captureScreen("community-thread-empty");
  await app.pressButton(t("community.thread.send"));
  await expect(page.getByText(t("community.thread.emptyTitle"))).toHaveCount(0);
  await captureScreen("community-thread-own");
});

test("blocks and account deletion", async ({ app, page, server, t, captureScreen }) => {
  const { academy } = await createAcademyWithPosts(server, LONG_NAME);
  await app.launch({ user: await server.createUser("parent") });
  await app.openScreen("DeleteAccount");
  await page.getByRole("switch").click();
  await captureScreen("community-delete-account");
  await app.openScreen("Thread", { postId: crypto.randomUUID() });
  await expect(page.getByText(t("community.thread.unavailableTitle"))).toBeVisible();
  await captureScreen("community-thread-unavailable");
  await app.openScreen("BlockedUsers");
  await captureScreen("community-blocks-empty");

  await app.openScreen("AcademyDetail", { academyId: academy.id });
  const menuButton = page.getByLabel(t("community.menu.label", { name: LONG_NAME })).nth(1);
  await menuButton.scrollIntoViewIfNeeded();
  await captureScreen("community-detail-long");
  await menuButton.click();
  await page.getByText(t("community.menu.block")).click();
  await captureScreen("community-blocks-dialog");
  await app.pressButton(t("community.blocks.confirm"));
  await app.openScreen("BlockedUsers");
  await expect(page.getByText(t("community.blocks.unblock"), { exact: true })).toBeVisible();
  await captureScreen("community-blocks-loaded");
});

for (const [mode, state] of [
  ["hang", "loading"],
  ["fail", "error"],
] as const) {
  test(`reviews ${state}`, async ({ app, page, server, t, captureScreen }) => {
    const academy = await getSampleAcademy(server, "한걸음수학학원");
    const options = { isLoading: mode === "hang" };
    await app.launch();
    await app.interruptOperation("listReviews", mode);
    await app.openScreen("AcademyDetail", { academyId: academy.id });
    await page.getByText(t("community.reviews.title"), { exact: true }).first().click();
    await captureScreen(`community-detail-${state}`, options);
    await app.openScreen("Reviews", { academy });
    await captureScreen(`community-reviews-${state}`, options);
  });
}
