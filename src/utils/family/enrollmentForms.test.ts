import { buildCourse } from "../../../test/factories/academies";
import { convertCourseToItems } from "./enrollmentForms";

describe("convertCourseToItems", () => {
  it("returns a monthly item for the fee and for each extra", () => {
    const course = buildCourse({
      monthlyFeeKRW: 288_000,
      extras: [{ label: "Books", amountKRW: 32_000 }],
    });

    expect(convertCourseToItems(course)).toMatchObject([
      { label: "Tuition", amountKRW: 288_000, recurrence: "monthly" },
      { label: "Books", amountKRW: 32_000, recurrence: "monthly" },
    ]);
  });

  it("returns a one-time item for a course that is not regular", () => {
    const [item] = convertCourseToItems(buildCourse({ isRegular: false }));

    expect(item.recurrence).toBe("oneTime");
  });
});
