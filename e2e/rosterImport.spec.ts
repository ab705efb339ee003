import { expect, test } from "./support/fixtures";
import { chooseRosterSheet } from "./support/rosterSheet";
import { openSharedPdf } from "./support/sharedPdf";

test.describe("roster import", { tag: "@roster-import" }, () => {
  // The server rejects a file beyond MAX_READER_COUNT concurrent ones, so these tests run in order.
  test.describe.configure({ mode: "default" });

  test("imports 110 students with 13 columns in six taps, including the picker's", async ({
    app,
    page,
    server,
  }) => {
    const { director, academy } = await server.createAcademyOwner("첫명단수학학원");
    await app.launch({ user: director });
    await app.openTab("Home");

    await app.pressButton("Students");
    await app.pressButton("Import a spreadsheet");
    await chooseRosterSheet(page, "Choose a file");
    await app.pressButton("Preview 110 students");
    await app.pressButton("Add 110 students");

    await expect(page.getByText("110 students added")).toBeVisible();
    const { entries } = await server.callApi(director, "getRoster", {
      path: { academyId: academy.id },
    });
    expect(entries.filter(({ name }) => name === "김민준")).toHaveLength(2);
    expect(entries.find(({ note }) => note === "땅콩 알레르기")).toMatchObject({
      school: "샛별중",
      grade: "middle1",
      birthDate: "2013-03-15",
      contacts: [
        { relation: "mother", phone: "01000001000" },
        { relation: "father", phone: "01000002000" },
      ],
      classIds: [expect.any(String)],
      amountKRW: 300_000,
      paymentDay: 5,
      enrolledOn: "2026-03-02",
    });
  });

  test("imports 110 students and prints their slips in nine taps", async ({
    app,
    page,
    server,
  }) => {
    const { director } = await server.createAcademyOwner("초대명단수학학원");
    await app.launch({ user: director });

    await app.openTab("Home");
    await app.pressButton("Students");
    await app.pressButton("Import a spreadsheet");
    await chooseRosterSheet(page, "Choose a file");
    await app.pressButton("Preview 110 students");
    await app.pressButton("Add 110 students");
    await app.pressButton("Invite their families");
    await app.pressButton("Print 110 invite slips");

    await expect((await openSharedPdf(page)).getByRole("article")).toHaveCount(110);
  });

  test("adds no student when a sheet is imported again", async ({ app, page, server }) => {
    const { director } = await server.createAcademyOwner("재등록수학학원");
    await app.launch({ user: director });
    await app.openScreen("Roster");
    async function previewSheet() {
      await app.pressButton("Import students");
      await chooseRosterSheet(page, "Choose a file");
      await app.pressButton("Preview 110 students");
    }
    await previewSheet();
    await app.pressButton("Add 110 students");
    await app.pressButton("Show students");

    await previewSheet();

    await expect(page.getByText("No new students to add")).toBeVisible();
  });

  test("keeps pasted rows after going back from the columns", async ({ app, page, server }) => {
    const { director } = await server.createAcademyOwner("붙여넣기수학학원");
    await app.launch({ user: director });
    await app.openScreen("RosterImport");
    await page.getByLabel("Or paste rows").fill("김민준\t대치초\t3");
    await app.pressButton("Next");
    await expect(page.getByRole("button", { name: "Column 3: Grade" })).toBeVisible();

    await app.pressButton("Back");

    await expect(page.getByLabel("Or paste rows")).toHaveValue("김민준\t대치초\t3");
  });
});
