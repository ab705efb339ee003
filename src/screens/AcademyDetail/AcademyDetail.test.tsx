import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy, buildCourse } from "../../../test/factories/academies";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { queryClient } from "../../cache/queryClient";
import { useComparisonStore } from "../../state/comparison";
import { AcademyDetailScreen } from ".";

async function renderDetail(overrides, params) {
  const academy = buildAcademy(overrides);
  testEnvironment.api.directory.academies.push(academy);
  await renderScreen(AcademyDetailScreen, { academyId: academy.id, ...params });
  await screen.findByRole("heading", { name: academy.name });
  return academy;
}

describe("AcademyDetailScreen", () => {
  it("adds the course on screen to the comparison", async () => {
    const otherCourse = buildCourse({ name: "고등 심화" });
    await renderDetail({ courses: [buildCourse(), otherCourse] });

    fireEvent.press(screen.getByRole("button", { name: "See 1 other course" }));
    fireEvent.press(await screen.findByText("고등 심화"));
    await waitFor(() => expect(screen.queryByLabelText("Course")).not.toBeOnTheScreen());
    fireEvent.press(screen.getByRole("checkbox", { name: /to compare/ }));

    expect(useComparisonStore.getState().entries).toMatchObject([{ courseId: otherCourse.id }]);
  });

  it("finds the last of 150 courses by name", async () => {
    await renderDetail({
      courses: Array.from({ length: 150 }, (_, index) =>
        buildCourse({ name: `수학 ${index + 1}반` }),
      ),
    });
    fireEvent.press(screen.getByRole("button", { name: "See 149 other courses" }));

    fireEvent.changeText(await screen.findByLabelText("Course name"), "150");

    expect(screen.getByText("수학 150반")).toBeOnTheScreen();
  });

  it("shows a note when the average covers the district", async () => {
    const course = buildCourse();
    const average = { level: "sigungu", areaName: "강남구", averageKRW: 400_000, sampleSize: 12 };
    const percentiles = {
      lowKRW: 200_000,
      usualLowKRW: 300_000,
      usualHighKRW: 450_000,
      highKRW: 600_000,
    };
    const comparison = {
      basis: "monthly",
      amountKRW: 320_000,
      differencePercent: -20,
      area: { ...average, ...percentiles },
    };
    await renderDetail({
      courses: [course],
      price: { subject: "math", gradeBand: null, course, average, comparison },
    });

    expect(screen.getByText(/so this covers the district/)).toBeOnTheScreen();
  });

  it.each([
    { filters: "other filters", priceSelection: { subject: ["english"], grade: "high" } },
    { filters: "no filters", priceSelection: undefined },
  ])("reopens a viewed academy offline under $filters", async ({ priceSelection }) => {
    const academy = await renderDetail({}, { priceSelection: { subject: ["math"] } });
    await screen.unmountAsync();
    queryClient.clear();
    onlineManager.setOnline(false);

    await renderScreen(AcademyDetailScreen, { academyId: academy.id, priceSelection });

    expect(await screen.findByRole("heading", { name: academy.name })).toBeOnTheScreen();
  });

  it.each([
    { isRegular: true, expectedLine: "첼로: ₩600,000 a month" },
    { isRegular: false, expectedLine: "첼로: ₩600,000" },
  ])("shares $expectedLine when isRegular is $isRegular", async ({ isRegular, expectedLine }) => {
    const course = buildCourse({ name: "첼로", monthlyFeeKRW: 600_000, extras: [], isRegular });
    await renderDetail({ courses: [course] }, { courseId: course.id });

    fireEvent.press(screen.getByRole("button", { name: "Share" }));

    const [sharedText] = testEnvironment.services.systemApps.shareText.mock.lastCall;
    expect(sharedText.split("\n")).toContain(expectedLine);
  });

  it("names the selected subject when it has no fee", async () => {
    const courses = [buildCourse({ subjects: ["english"] })];

    await renderDetail({ courses, price: null }, { priceSelection: { subject: ["math"] } });

    expect(screen.getByText("No Math fee is listed.")).toBeOnTheScreen();
  });

  it("lists the other academies in the building", async () => {
    const neighbor = { id: "neighbor", name: "푸른숲", subjects: ["english"], floor: 4 };
    testEnvironment.api.directory.buildingAcademies.push({ ...neighbor, monthlyTotalKRW: 290_000 });

    await renderDetail();

    expect(await screen.findByText("4F · English · ₩290,000 /mo")).toBeOnTheScreen();
  });

  it("labels an instructorCount of 1 in the singular", async () => {
    await renderDetail({ instructors: [], instructorCount: 1 });

    expect(screen.getByText("Teacher")).toBeOnTheScreen();
  });

  it("dials the listed number", async () => {
    await renderDetail({ phone: "025550100" });

    fireEvent.press(screen.getByRole("button", { name: "Call" }));

    expect(testEnvironment.services.systemApps.openDialer).toHaveBeenCalledWith("025550100");
  });

  it("shows a banner for a closed academy", async () => {
    await renderDetail({ status: "closed" });

    expect(screen.getByText("This academy has closed.")).toBeOnTheScreen();
  });

  it("hides the compare button for a closed academy", async () => {
    await renderDetail({ status: "closed" });

    expect(screen.queryByRole("checkbox", { name: /to compare/ })).toBeNull();
  });
});
