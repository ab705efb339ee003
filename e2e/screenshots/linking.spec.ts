import { expect, test } from "../support/fixtures";

test("entering a code", async ({ app, page, server, t, captureScreen }) => {
  await app.launch();
  await app.openScreen("PairStudent");
  await captureScreen("linking-pair");
  await app.pressButton(t("linking.pair.scan"));
  await expect(page.getByText(t("linking.pair.scanning"))).toBeVisible();
  await captureScreen("linking-pair-scanner");
  const refusal = page.waitForResponse((response) => response.status() === 422);
  await app.simulateDevice({ qrPayload: "AB3CD-EF4GH" });
  await refusal;
  await captureScreen("linking-pair-refused");
  await app.simulateDevice({ cameraPermission: "denied" });
  await app.pressButton(t("linking.pair.scan"));
  await expect(page.getByText(t("permissions.cameraDenied.title"))).toBeVisible();
  await captureScreen("linking-pair-denied");

  await app.launch({ user: await server.createUser("parent") });
  await app.openScreen("AcceptGuardianInvite");
  await captureScreen("linking-accept-invite");
});

test("a child's phones and guardians", async ({ app, page, server, t, captureScreen }) => {
  const { parent, child } = await server.createFamily();
  const path = { childId: child.id };
  const invite = await server.callApi(parent, "issueGuardianInvite", { path });
  await server.callApi(await server.createUser("parent", "민준 아빠"), "acceptGuardianInvite", {
    body: invite,
  });
  await server.callApi(parent, "issueGuardianInvite", { path });
  await app.launch({ user: parent });
  await app.openScreen("ChildDetail", path);
  const inviteRow = page.getByRole("button", { name: t("linking.invite.title") });
  await inviteRow.scrollIntoViewIfNeeded();
  await captureScreen("linking-sections");

  await page.getByRole("button", { name: t("linking.phone.pair") }).click();
  await captureScreen("linking-consent-confirmed");
  await app.pressButton(t("consent.guardian.issueCode"));
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
  await captureScreen("linking-pairing-code");
  await server.callApi(null, "signInWithPairingCode", { body: { code } });
  await expect(page.getByText(t("linking.phone.doneTitle"))).toBeVisible();
  await captureScreen("linking-pairing-done");
  await app.pressButton(t("common.confirm"));

  await inviteRow.click();
  await expect(page.getByText(t("linking.invite.instruction"))).toBeVisible();
  await captureScreen("linking-invite");
  await page.clock.setFixedTime(Date.parse(invite.expiresAt) + 3_600_000);
  await expect(page.getByText(t("linking.code.expired"))).toBeVisible();
  await captureScreen("linking-invite-expired");
});
