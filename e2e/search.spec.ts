import { DirectoryDriver } from "./support/DirectoryDriver";
import { expect, test } from "./support/fixtures";

test(
  "a guest's search lists only the math academies of the chosen district",
  { tag: "@acceptance-01" },
  async ({ app, page, server, t }) => {
    const directory = new DirectoryDriver(page, t);
    // Other tests add academies to 강남구 while this one runs.
    const query = { sido: "서울특별시", sigungu: "서초구", subject: ["math"], limit: 100 };
    const { items, totalCount } = await server.callApi(null, "searchAcademies", { query });
    await app.launch();

    await directory.openRegionSheet();
    await directory.pressRegion("Seoul");
    await directory.pressRegion("서초구");
    await directory.submitSheet();
    await directory.selectSubject("math");

    await expect(page.getByRole("heading", { name: `${totalCount} academies` })).toBeVisible();
    const unseenNames = new Set(items.map((academy) => academy.name));
    await directory.cards.first().hover();
    while (unseenNames.size > 0) {
      for (const cardText of await directory.cards.allInnerTexts()) {
        const academy = items.find(({ name }) => cardText.split("\n").includes(name));
        expect(cardText).toContain("Math");
        expect(academy.sigungu).toBe("서초구");
        unseenNames.delete(academy.name);
      }
      await page.mouse.wheel(0, 400);
    }
  },
);

test(
  "cached results stay browsable offline after a restart",
  { tag: "@acceptance-12" },
  async ({ app, page, t }) => {
    const directory = new DirectoryDriver(page, t);
    await app.launch();
    await directory.selectGangnam();
    await directory.selectSubject("math");
    const expectedCardText = await directory.cards.first().textContent();
    await directory.cards.first().getByRole("button").first().click();
    await expect(page.getByRole("radio", { name: "Tuition" })).toBeVisible();

    await app.simulateDevice({ isOffline: true });
    await app.restart();

    await expect(page.getByText("You're offline.")).toBeVisible();
    await expect(page.getByRole("button", { name: "Area: Seoul 강남구" })).toBeVisible();
    await expect(directory.cards.first()).toHaveText(expectedCardText);
    await directory.cards.first().getByRole("button").first().click();
    await expect(page.getByRole("radio", { name: "Tuition" })).toBeVisible();
  },
);
