import { buildAcademy, buildCourse } from "../../../test/factories/academies";
import { buildComparisonColumn } from "../../../test/factories/comparison";
import { createComparisonPdf } from "./createComparisonPdf";

const NOW = new Date("2027-01-08T15:30:00Z");

describe("createComparisonPdf", () => {
  it("escapes academy, course and extra names", () => {
    const name = "<img src=x>";
    const course = buildCourse({ name, extras: [{ label: name, amountKRW: 1000 }] });
    const column = buildComparisonColumn(buildAcademy({ name, courses: [course] }));

    const { html } = createComparisonPdf([column, column], NOW);

    expect(html).toContain("&#60;img src=x&#62;");
    expect(html).not.toContain("<img");
  });

  it("names the file with the date in Seoul", () => {
    const { fileName } = createComparisonPdf([buildComparisonColumn(buildAcademy())], NOW);

    expect(fileName).toBe("Tuition comparison 2027-01-09");
  });

  it("marks hours that the user assumed", () => {
    const { html } = createComparisonPdf(
      [buildComparisonColumn(buildAcademy(), { hours: 12.5 })],
      NOW,
    );

    expect(html).toContain("<td>12.5h*</td>");
  });

  it("marks a quoted fee as the user's", () => {
    const column = buildComparisonColumn(buildAcademy({ courses: [] }), { quotedFeeKRW: 280_000 });

    expect(createComparisonPdf([column], NOW).html).toMatch(
      /<td>280,000\*<\/td>.*\* Entered by you/s,
    );
  });

  it("includes the accuracy notice", () => {
    const { html } = createComparisonPdf([buildComparisonColumn(buildAcademy())], NOW);

    expect(html).toContain("Confirm with the academy");
  });
});
