import { screen } from "@testing-library/react-native";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { InstructorListScreen } from ".";

it("lists an added instructor", async () => {
  const { director, handlers } = testEnvironment.api;
  handlers.saveInstructor = ({ path, body }) =>
    director.listing.instructors.push({ ...body, id: path.instructorId });
  await renderMemberScreen(InstructorListScreen);
  await pressButton("Add instructor");
  await fillField("Name", "Jung");
  await fillField("Teaches", "Geometry");

  await pressButton("Save");

  expect(await screen.findByText("Geometry")).toBeOnTheScreen();
});

it("keeps another member's new subject when the instructor is renamed", async () => {
  const { director, handlers } = testEnvironment.api;
  const instructor = { id: "instructor", name: "Jung", subject: "Geometry" };
  director.listing.instructors = [instructor];
  handlers.saveInstructor = ({ body }) => Object.assign(director.listing.instructors[0], body);
  await renderMemberScreen(InstructorListScreen);
  await pressButton(/Geometry/);
  await fillField("Name", "Jeong");
  director.listing.instructors = [{ ...instructor, subject: "Algebra" }];

  await pressButton("Save");

  await screen.findByText("Jeong");
  expect(screen.getByText("Algebra")).toBeOnTheScreen();
});

it("shows the empty state after the last instructor is deleted", async () => {
  const { director, handlers } = testEnvironment.api;
  director.listing.instructors.push({ id: "instructor", name: "Jung", subject: "Geometry" });
  handlers.deleteInstructor = () => director.listing.instructors.pop();
  await renderMemberScreen(InstructorListScreen);
  await pressButton(/Geometry/);

  await pressButton("Delete");
  await screen.findByText("Delete Jung?");
  await pressButton("Delete");

  expect(await screen.findByText("No instructors yet")).toBeOnTheScreen();
});
