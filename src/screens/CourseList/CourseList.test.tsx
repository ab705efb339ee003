import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { buildCourse } from "../../../test/factories/academies";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { CourseListScreen } from ".";

async function renderCourses(...names) {
  const { director, handlers } = testEnvironment.api;
  director.listing.courses = names.map((name) => buildCourse({ id: name, name }));
  await renderMemberScreen(CourseListScreen);
  return jest.spyOn(handlers, "saveCourses");
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function changeMonthlyFee(courseName, feeText) {
  await pressText(courseName);
  fireEvent.changeText(await screen.findByLabelText("Monthly fee"), feeText);
  await pressText("Done");
}

it("sends an edit and a deletion in one request, without the unchanged course", async () => {
  const saveCourses = await renderCourses("Algebra", "Geometry", "Calculus");
  await changeMonthlyFee("Algebra", "35만");
  await screen.findByText("Save 1 change");
  await pressText("Geometry");
  await pressText("Delete");

  await pressText("Save 2 changes");
  await screen.findByText("Courses saved.");

  expect(saveCourses.mock.calls.map(([{ body }]) => body)).toMatchObject([
    { courses: [{ id: "Algebra", monthlyFeeKRW: 350_000 }], deletedCourseIds: ["Geometry"] },
  ]);
});

it("keeps another member's new course name when the fee is changed", async () => {
  const saveCourses = await renderCourses("Algebra");
  await changeMonthlyFee("Algebra", "350000");
  testEnvironment.api.director.listing.courses = [buildCourse({ id: "Algebra", name: "Math I" })];

  await pressText("Save 1 change");
  await screen.findByText("Courses saved.");

  expect(saveCourses.mock.calls[0][0].body.courses).toMatchObject([
    { name: "Math I", monthlyFeeKRW: 350_000 },
  ]);
});

it("keeps the draft when the save is rejected", async () => {
  const saveCourses = await renderCourses("Algebra");
  saveCourses.mockImplementation(() => {
    throw createRefusal(422, "invalidInput", "Please check what you entered.");
  });
  await changeMonthlyFee("Algebra", "350000");

  await pressText("Save 1 change");
  await screen.findByText("Please check what you entered.");

  expect(screen.getByText("To be changed")).toBeOnTheScreen();
});

it("removes an undone change from the draft", async () => {
  await renderCourses("Algebra");
  await changeMonthlyFee("Algebra", "350000");

  await pressText("Undo");

  await waitFor(() => expect(screen.queryByText("Save 1 change")).not.toBeOnTheScreen());
});

it("totals an hourly rate, the hours and an extra", async () => {
  await renderCourses();
  await pressText("Add course");
  await pressText("By hour");

  fireEvent.changeText(screen.getByLabelText("Hourly rate"), "20000");
  fireEvent.changeText(screen.getByLabelText("Hours a month"), "16");
  await pressText("Materials");
  fireEvent.changeText(await screen.findByLabelText("Amount of extra 1"), "50000");

  expect(await screen.findByText("₩370,000")).toBeOnTheScreen();
});
