import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { ChildFormSheet } from "./ChildFormSheet";

const CHILD = { name: "Jiwoo", grade: "middle1", phone: "01012345678" };

function EditSheet() {
  return <ChildFormSheet isOpen child={{ ...CHILD, id: "child" }} onClose={jest.fn()} />;
}

it.each([
  { text: "010-9999-8888", expected: "01099998888" },
  { text: "", expected: null },
  { text: "010-1234-5678", expected: undefined },
])("sends phone $expected when the field holds $text", async ({ text, expected }) => {
  signInAs("parent");
  testEnvironment.api.handlers.updateChild = () => undefined;
  await renderScreen(EditSheet);

  await fireEventAsync.changeText(await screen.findByLabelText("Child's phone (optional)"), text);
  await pressButton("Save");

  await waitFor(() => expect(listRequests("updateChild")).toHaveLength(1));
  expect(listRequests("updateChild")[0].body.phone).toBe(expected);
});
