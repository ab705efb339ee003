import { expect, test } from "../support/fixtures";
import { addMember } from "../support/members";

test("ownership transfer", async ({ app, page, server, t, captureScreen }) => {
  const owned = await server.createAcademyOwner("푸른별수학학원");
  await app.launch({ user: owned.director });
  await app.openScreen("OwnershipTransfer");
  await expect(page.getByText(t("ownership.transfer.emptyTitle"))).toBeVisible();
  await captureScreen("ownership-transfer-empty");

  const successor = await server.createUser("director");
  await addMember(server, owned, successor, { name: "한 실장님", role: "manager" });
  await addMember(server, owned, await server.createUser("director"));
  await app.restart();
  await app.openScreen("OwnershipTransfer");
  await page.getByRole("radio", { name: "한 실장님" }).click();
  await captureScreen("ownership-transfer-candidates");
  await app.pressButton(t("ownership.transfer.submit"));
  await captureScreen("ownership-transfer-confirm", { isLoading: true });
  await app.pressButton(t("ownership.transfer.confirm"));
  await expect(page.getByText(t("ownership.transfer.waiting"))).toBeVisible();
  await captureScreen("ownership-transfer-waiting");

  await app.launch({ user: successor });
  await app.openTab("Home");
  await expect(page.getByText(t("ownership.offer.title"))).toBeVisible();
  await captureScreen("ownership-offer");
});

test("closing", async ({ app, page, server, t, captureScreen }) => {
  await app.launch({ user: await server.getSampleUser("director") });
  await app.openScreen("CloseAcademy");
  await expect(page.getByText(t("ownership.closing.summary"))).toBeVisible();
  await captureScreen("ownership-closing");
  await app.pressButton(t("ownership.closing.submit"));
  await captureScreen("ownership-closing-confirm", { isLoading: true });
  await app.pressButton(t("common.cancel"));
  await app.openScreen("DeleteAccount");
  await captureScreen("ownership-deletion");
});

test("name and address requests", async ({ app, page, server, t, captureScreen }) => {
  const { director, academy } = await server.createAcademyOwner("늘봄수학학원");
  const path = { academyId: academy.id };
  const address = {
    sido: "서울특별시",
    sigungu: "강남구",
    dong: "대치동",
    roadAddress: "도곡로 77, 2층",
  };
  await server.callApi(director, "requestListingChanges", { path, body: { address } });
  const { items } = await server.callApi(director, "listListingChangeRequests", { path });
  await server.postDevRoute("/listing-change-rejections", {
    requestId: items[0].id,
    reason: "교육청 등록 주소와 달라요.",
  });

  await app.launch({ user: director });
  await app.openScreen("AcademyProfile");
  await app.pressButton(t("listingChanges.name.change"));
  await page.getByRole("textbox", { name: t("listingChanges.newName") }).fill("늘봄수학과학학원");
  await captureScreen("ownership-name-request");
  await app.pressButton(t("listingChanges.submit"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByText(t("listingChanges.status.pending"))).toBeVisible();
  await captureScreen("ownership-requests");
  await app.pressButton(t("listingChanges.address.change"));
  await captureScreen("ownership-address-request");
});

test("distant entrance", async ({ app, page, server, t, captureScreen }) => {
  const { director } = await server.createAcademyOwner("먼입구학원");
  // The simulated phone is near the academy, so the request's body is replaced.
  await page.route("**/entrance", (route, request) =>
    route.fallback(request.method() === "PUT" ? { postData: { lat: 37.45, lng: 126.7 } } : {}),
  );
  await app.launch({ user: director });
  await app.openScreen("EntrancePosition");
  await app.pressButton(t("entrance.position.useDevice"));
  await app.pressButton(t("common.save"));
  await expect(page.getByText(/5 ?km/)).toBeVisible();
  await captureScreen("ownership-entrance-refused");
});

test("undelivered inquiry", async ({ app, page, server, t, captureScreen }) => {
  const { director, academy } = await server.createAcademyOwner("해오름영어학원");
  const parent = await server.createUser("parent");
  const path = { academyId: academy.id };
  await server.callApi(parent, "sendInquiry", {
    path,
    body: {
      name: "하린 엄마",
      phone: "01000000351",
      childGrade: "middle2",
      message: "내신 대비반이 있나요?",
    },
  });
  await server.callApi(director, "closeAcademyAccount", { path });
  await app.launch({ user: parent });
  await app.openScreen("SentInquiries");
  await expect(page.getByText(t("inquiries.sent.undelivered"))).toBeVisible();
  await captureScreen("ownership-inquiry-undelivered");
});

for (const [name, screenName, operationId] of [
  ["ownership-transfer", "OwnershipTransfer", "getOwnershipTransfer"],
  ["ownership-closing", "CloseAcademy", "getClosingPreview"],
] as const) {
  test(`${screenName} loading and failure`, async ({ app, server, captureLoadingAndError }) => {
    await captureLoadingAndError(name, operationId, async () => {
      await app.launch({ user: await server.getSampleUser("director") });
      await app.openScreen(screenName);
    });
  });
}
