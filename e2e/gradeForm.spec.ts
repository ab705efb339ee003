import { expect, test } from "./support/fixtures";
import { addNumberedStudents } from "./support/inbox";
import { createRosterFamily } from "./support/roster";

const TYPED_SCORE_COUNT = 60;
const KEYSTROKE_DELAY_MS = 30;

test.describe("after 60 scores are typed in a form of 1,200 students", () => {
  test.beforeEach(async ({ app, page, server }) => {
    const family = await createRosterFamily(server, "대형시험학원");
    const rosterEntryIds = await addNumberedStudents(server, family, 1200);
    await app.launch({ user: family.director });
    await app.openScreen("GradeForm", { rosterEntryIds });
    // The list never unmounts its first ten rows.
    await page.getByRole("button", { name: /comment for Student 0012/ }).click();
    await page.keyboard.type("Well done");
    await page.getByLabel("Score for Student 0012").click();
    await page.keyboard.type("75\n".repeat(TYPED_SCORE_COUNT), { delay: KEYSTROKE_DELAY_MS });
  });

  test("the focus is in the next row", async ({ page }) => {
    await expect(page.getByLabel("Score for Student 0072")).toBeFocused();
  });

  test("a row that was unmounted shows its input again", async ({ page }) => {
    await expect(page.getByLabel("Score for Student 0012")).toHaveCount(0);

    await expect(async () => {
      await page.mouse.wheel(0, -400);
      await expect(page.getByLabel("Score for Student 0012")).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [0] });

    await expect(page.getByLabel("Score for Student 0012")).toHaveValue("75");
    await expect(page.getByLabel("Comment for Student 0012")).toHaveValue("Well done");
  });
});
