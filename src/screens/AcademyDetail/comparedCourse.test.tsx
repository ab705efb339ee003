import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy, buildCourse } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { findComparisonEntry, updateComparisonEntry } from "../../state/comparison";
import { addToComparison } from "../../state/comparisonActions";
import { AcademyDetailScreen } from ".";

async function selectSecondCourse() {
  const academy = buildAcademy({ courses: [buildCourse(), buildCourse({ name: "고등 심화" })] });
  testEnvironment.api.directory.academies.push(academy);
  addToComparison(academy);
  updateComparisonEntry(academy.id, { hours: 4 });
  await renderScreen(AcademyDetailScreen, { academyId: academy.id });

  await pressButton("See 1 other course");
  fireEvent.press(await screen.findByText("고등 심화"));
  await waitFor(() => expect(screen.queryByLabelText("Course")).not.toBeOnTheScreen());
  return academy;
}

describe("selecting a course of a compared academy", () => {
  it("switches its column to that course", async () => {
    const { id, courses } = await selectSecondCourse();

    expect(findComparisonEntry(id)).toMatchObject({ courseId: courses[1].id, hours: null });
  });

  it("restores the previous course and its entered hours on undo", async () => {
    const { id, courses } = await selectSecondCourse();

    await pressButton("Undo");

    expect(findComparisonEntry(id)).toMatchObject({ courseId: courses[0].id, hours: 4 });
  });
});
