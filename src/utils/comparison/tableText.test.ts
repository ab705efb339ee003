import fc from "fast-check";
import { buildAcademy, buildCourse } from "../../../test/factories/academies";
import { buildComparisonColumn } from "../../../test/factories/comparison";
import { rankColumns } from "./ranking";
import {
  formatHoursCell,
  formatRateCell,
  formatTotalCell,
  formatYearlyGap,
  getTotalTag,
  listExtraRows,
  listTableNotes,
} from "./tableText";

const createCourseColumn = (course, entry) =>
  buildComparisonColumn(buildAcademy({ courses: [buildCourse(course)] }), entry);
const createFeeColumns = (...feesKRW) =>
  feesKRW.map((monthlyFeeKRW) => createCourseColumn({ monthlyFeeKRW }));
const listTagLabels = (columns) =>
  columns.map((column) => getTotalTag(column, rankColumns(columns))?.label);

describe("getTotalTag", () => {
  it("marks the lowest total and returns the others' differences", () => {
    expect(listTagLabels(createFeeColumns(370_000, 320_000))).toEqual(["+50,000", "Lowest"]);
  });

  it("ranks an unpriced column that has a quoted fee and hours", () => {
    const quotedColumn = buildComparisonColumn(buildAcademy({ courses: [] }), {
      quotedFeeKRW: 280_000,
      coveredHours: 14,
    });

    expect(listTagLabels([quotedColumn, ...createFeeColumns(320_000)])).toEqual([
      "Lowest",
      "+40,000",
    ]);
  });

  it("marks both columns of a tie", () => {
    expect(listTagLabels(createFeeColumns(320_000, 320_000))).toEqual(["Lowest", "Lowest"]);
  });

  it("does not call the only complete total lowest", () => {
    const columns = [...createFeeColumns(320_000), createCourseColumn({ monthlyMinutes: null })];

    expect(listTagLabels(columns)).toEqual([undefined, "partial"]);
  });

  it("leaves a closed academy out of the ranking", () => {
    const closedAcademy = buildAcademy({
      status: "closed",
      courses: [buildCourse({ monthlyFeeKRW: 100_000 })],
    });
    const columns = [buildComparisonColumn(closedAcademy), ...createFeeColumns(200_000, 300_000)];

    expect(listTagLabels(columns)).toEqual(["Closed", "Lowest", "+100,000"]);
  });

  it("leaves a course that is not a regular monthly class out of the ranking", () => {
    const trialColumn = createCourseColumn({ monthlyFeeKRW: 25_000, isRegular: false });

    expect(listTagLabels([trialColumn, ...createFeeColumns(200_000, 300_000)])).toEqual([
      "Not regular",
      "Lowest",
      "+100,000",
    ]);
  });

  it("marks a course as not regular when its total is also partial", () => {
    const column = createCourseColumn({ monthlyMinutes: null, isRegular: false });

    expect(listTagLabels([column])).toEqual(["Not regular, partial"]);
  });

  it("never ranks a partial total lowest, even below the lowest complete total", () => {
    const courseArbitrary = fc.record({
      monthlyFeeKRW: fc.integer({ min: 1, max: 1_000_000 }),
      monthlyMinutes: fc.option(fc.integer({ min: 1, max: 6000 }), { freq: 3 }),
    });

    fc.assert(
      fc.property(fc.array(courseArbitrary, { minLength: 1, maxLength: 4 }), (courses) => {
        const columns = courses.map((course) => createCourseColumn(course));
        const labels = listTagLabels(columns);
        const hasHours = (_, index) => courses[index].monthlyMinutes !== null;
        const lacksHours = (_, index) => courses[index].monthlyMinutes === null;

        expect(labels.filter(lacksHours)).not.toContain("Lowest");
        expect(labels.filter(hasHours)).toEqual(listTagLabels(columns.filter(hasHours)));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("formatYearlyGap", () => {
  it("covers twelve months between the lowest and the highest total", () => {
    const ranking = rankColumns(createFeeColumns(320_000, 370_000, 350_000));

    expect(formatYearlyGap(ranking)).toBe("₩600,000 apart in a year");
  });
});

describe("formatTotalCell", () => {
  it("shows an undisclosed price as unknown, not as 0", () => {
    expect(formatTotalCell(buildComparisonColumn(buildAcademy({ courses: [] })))).toBe("—");
  });
});

describe("listExtraRows", () => {
  it("merges listed and added extras with the same name into one row", () => {
    const columns = [
      createCourseColumn({ extras: [{ label: "교재비", amountKRW: 50_000 }] }),
      createCourseColumn({}, { addedExtras: [{ label: "Textbooks", amountKRW: 30_000 }] }),
      createCourseColumn({}),
    ];

    expect(listExtraRows(columns)).toEqual([
      { label: "Textbooks", amountTexts: ["50,000", "30,000*", "—"] },
    ]);
  });

  it("sums the extras that exceed maxRowCount in the last row", () => {
    const extras = ["A", "B", "C"].map((label) => ({ label, amountKRW: 1000 }));

    expect(listExtraRows([createCourseColumn({ extras })], 2)).toEqual([
      { label: "A", amountTexts: ["1,000"] },
      { label: "Other extras", amountTexts: ["2,000"] },
    ]);
  });
});

describe("formatRateCell and formatHoursCell", () => {
  it.each([
    [320_000, 960, "20,000", "16h"],
    [252_000, 1512, "10,000", "25.2h"],
    [260_000, 1300, "12,000", "≈22h"],
    [104_000, 520, "12,000", "≈8.7h"],
    [100_000, 180, "≈33,333", "3h"],
  ])("formats %i KRW for %i minutes as %s × %s", (monthlyFeeKRW, monthlyMinutes, rate, hours) => {
    const column = createCourseColumn({ monthlyFeeKRW, monthlyMinutes });

    expect([formatRateCell(column), formatHoursCell(column)]).toEqual([rate, hours]);
  });
});

describe("listTableNotes", () => {
  it("reports that textbooks are excluded when a column has no textbook fee", () => {
    expect(listTableNotes(createFeeColumns(320_000))).toContain(
      "Textbooks aren't in a total unless the table shows them.",
    );
  });

  it("returns no note for exact listed values that include textbooks", () => {
    const extras = [{ label: "교재비", amountKRW: 50_000 }];

    expect(
      listTableNotes([createCourseColumn({ monthlyFeeKRW: 320_000, monthlyMinutes: 960, extras })]),
    ).toEqual([]);
  });
});
