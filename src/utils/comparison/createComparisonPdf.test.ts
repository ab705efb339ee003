import { createAcademy, createCourse } from "../../../test/factories/academies";
import { createColumn } from "../../../test/factories/comparison";
import { createComparisonPdf } from "./createComparisonPdf";

const NOW = new Date("2027-01-08T15:30:00Z");

describe("createComparisonPdf", () => {
  it("escapes academy, course and extra names", () => {
    const name = "<img src=x>";
    const course = createCourse({ name, extras: [{ label: name, amountKRW: 1000 }] });
    const column = createColumn(createAcademy({ name, courses: [course] }));

    const { html } = createComparisonPdf([column, column], NOW);

    expect(html).toContain("&#60;img src=x&#62;");
    expect(html).not.toContain("<img");
  });

  it("names the file with the date in Seoul", () => {
    const { fileName } = createComparisonPdf([createColumn(createAcademy())], NOW);

    expect(fileName).toBe("Tuition comparison 2027-01-09");
  });

  it("marks hours that the user assumed", () => {
    const { html } = createComparisonPdf([createColumn(createAcademy(), { hours: 12.5 })], NOW);

    expect(html).toContain("<td>12.5h*</td>");
  });

  it("carries the accuracy notice", () => {
    const { html } = createComparisonPdf([createColumn(createAcademy())], NOW);

    expect(html).toContain("Confirm with the academy");
  });
});
