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
