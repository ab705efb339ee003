import { createImportSource } from "./importSource";

const buildSheet = (name, fields) => ({
  name,
  table: { columns: fields.map((field) => ({ field })) },
});

it("chooses the roster sheet after a cover sheet", () => {
  const sheets = [buildSheet("표지", ["name", "note"]), buildSheet("원생", ["name", "school"])];

  expect(createImportSource("a.xlsx", { sheets, oversizedSheetNames: [] }).sheet.name).toBe("원생");
});
