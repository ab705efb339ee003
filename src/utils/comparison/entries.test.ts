import { buildComparisonEntry } from "../../../test/factories/comparison";
import { mergeEntries } from "./entries";

const createEntry = (id, overrides) => buildComparisonEntry({ id }, overrides);

describe("mergeEntries", () => {
  it("returns null when the academies exceed maxCount", () => {
    expect(mergeEntries([createEntry("a")], [createEntry("b"), createEntry("c")], 2)).toBeNull();
  });

  it("returns null when one academy has different entered values", () => {
    expect(
      mergeEntries([createEntry("a", { hours: 8 })], [createEntry("a", { hours: 12 })], 4),
    ).toBeNull();
  });

  it("returns null when one academy has different courses", () => {
    expect(
      mergeEntries([createEntry("a", { courseId: "1" })], [createEntry("a", { courseId: "2" })], 4),
    ).toBeNull();
  });

  it("keeps the saved entry's values over an unedited guest entry", () => {
    const savedEntry = createEntry("a", { hours: 12 });

    expect(mergeEntries([createEntry("a")], [savedEntry], 4)).toEqual([savedEntry]);
  });

  it("keeps the guest entry's values over an unedited saved entry", () => {
    const guestEntry = createEntry("a", { quotedFeeKRW: 280_000 });

    expect(mergeEntries([guestEntry], [createEntry("a")], 4)).toEqual([guestEntry]);
  });
});
