import { parsePercent, rebaseStudentFee } from "./feeForm";

const buildShuttle = (amountKRW) => ({ kind: "extra", label: "Shuttle", amountKRW });
const BASE_FEE = { fromMonth: "2027-02", tuitionKRW: 300_000, items: [buildShuttle(30_000)] };

it.each([
  ["takes a stored tuition", {}, { tuitionKRW: 310_000 }, { tuitionKRW: 310_000 }],
  [
    "prefers an edited tuition",
    { tuitionKRW: 320_000 },
    { tuitionKRW: 310_000 },
    { tuitionKRW: 320_000 },
  ],
  ["takes a stored removal", {}, { items: [] }, { items: [] }],
  ["keeps an edited removal", { items: [] }, {}, { items: [] }],
  [
    "prefers an edited item",
    { items: [buildShuttle(40_000)] },
    { items: [buildShuttle(50_000)] },
    { items: [buildShuttle(40_000)] },
  ],
])("rebaseStudentFee %s", (_title, editedFields, storedFields, expectedFields) => {
  const editedFee = { ...BASE_FEE, ...editedFields };
  const storedFee = { ...BASE_FEE, ...storedFields };

  expect(rebaseStudentFee({ baseFee: BASE_FEE, editedFee, storedFee })).toEqual({
    ...BASE_FEE,
    ...expectedFields,
  });
});

describe("parsePercent", () => {
  it.each(["10", "10%", " 10 % ", "１０％"])("reads %j as 10", (text) => {
    expect(parsePercent(text)).toBe(10);
  });

  it.each(["", "0", "101", "1000", "-5", "12.5"])("returns null for %j", (text) => {
    expect(parsePercent(text)).toBeNull();
  });
});
