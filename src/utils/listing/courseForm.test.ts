import { buildCourse } from "../../../test/factories/academies";
import { calculateHourlyRate, convertToCourseEdit, createCourseValues } from "./courseForm";

it("keeps the stored minutes when the hours are not edited", () => {
  const minuteCounts = Array.from({ length: 60 }, (_, index) => 1500 + index);

  const savedCounts = minuteCounts.map(
    (monthlyMinutes) =>
      convertToCourseEdit(createCourseValues(buildCourse({ monthlyMinutes }))).monthlyMinutes,
  );

  expect(savedCounts).toEqual(minuteCounts);
});

it("multiplies an hourly rate by fractional hours", () => {
  const values = createCourseValues({ id: "new" });

  const course = convertToCourseEdit({
    ...values,
    pricing: "hourly",
    hourlyRateKRW: 20_000,
    hoursText: "16시간 30분",
  });

  expect(course).toMatchObject({ monthlyFeeKRW: 330_000, monthlyMinutes: 990 });
});

it("keeps the stored fee when its rounded hourly rate is not edited", () => {
  const values = createCourseValues(buildCourse({ monthlyFeeKRW: 300_000, monthlyMinutes: 1512 }));
  const hourlyRateKRW = calculateHourlyRate(values.monthlyFeeKRW, values.hoursText);

  const course = convertToCourseEdit({ ...values, pricing: "hourly", hourlyRateKRW });

  expect(course.monthlyFeeKRW).toBe(300_000);
});
