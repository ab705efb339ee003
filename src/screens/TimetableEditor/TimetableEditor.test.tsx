import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { TimetableEditorScreen } from ".";

const STORED_CLASS = {
  id: "class-1",
  name: "Class A",
  slots: [
    { weekday: 1, start: "16:00", end: "18:00" },
    { weekday: 3, start: "17:00", end: "19:00" },
  ],
};

async function openStoredClass() {
  const { listing } = testEnvironment.api.director;
  listing.classes = [STORED_CLASS];
  await renderMemberScreen(TimetableEditorScreen);
  fireEvent.press((await screen.findAllByText("Class A")).at(-1));
  await screen.findByText("Edit class");
  return listing;
}

it("keeps the id and slots of a renamed class", async () => {
  const listing = await openStoredClass();

  fireEvent.changeText(screen.getByLabelText("Class name"), "Class B");
  fireEvent.press(screen.getByText("Save"));

  await waitFor(() => expect(screen.queryByText("Edit class")).not.toBeOnTheScreen());
  expect(listing.classes).toEqual([{ ...STORED_CLASS, name: "Class B" }]);
});

it("reports two times of one class that overlap", async () => {
  await openStoredClass();

  fireEvent.press(screen.getByRole("checkbox", { name: "Wed", checked: false }));
  fireEvent.press(screen.getByText("Save"));

  expect(await screen.findByText("This overlaps another time of this class.")).toBeOnTheScreen();
});

it("keeps a class when its deletion is cancelled", async () => {
  const listing = await openStoredClass();

  fireEvent.press(screen.getByText("Delete"));
  fireEvent.press(await screen.findByText("Cancel"));

  await waitFor(() => expect(screen.queryByText("Delete this class?")).not.toBeOnTheScreen());
  expect(listing.classes).toEqual([STORED_CLASS]);
});

it("deletes a class after confirmation", async () => {
  const listing = await openStoredClass();
  fireEvent.press(screen.getByText("Delete"));
  await screen.findByText("Delete this class?");

  fireEvent.press(screen.getAllByText("Delete").at(-1));

  await waitFor(() => expect(screen.queryByText("Edit class")).not.toBeOnTheScreen());
  expect(listing.classes).toEqual([]);
});
