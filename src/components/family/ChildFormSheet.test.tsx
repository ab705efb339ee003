import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { create } from "zustand";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { ChildFormSheet } from "./ChildFormSheet";

const CHILD = { name: "Jiwoo", grade: "middle1", phone: "01012345678" };

const useSheetProps = create(() => ({ isOpen: true, child: { ...CHILD, id: "child" } }));

function EditSheet() {
  return <ChildFormSheet {...useSheetProps()} onClose={jest.fn()} />;
}

beforeEach(() => useSheetProps.setState(useSheetProps.getInitialState()));

describe("a typed name", () => {
  async function typeName() {
    signInAs("parent");
    await renderScreen(EditSheet);
    await fireEventAsync.changeText(await screen.findByLabelText("Name"), "Jiwon");
  }

  it("remains when the stored child changes", async () => {
    await typeName();

    act(() => useSheetProps.setState({ child: { ...CHILD, id: "child", grade: "middle2" } }));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Jiwon");
  });

  it("is discarded when the sheet opens again", async () => {
    await typeName();

    act(() => useSheetProps.setState({ isOpen: false }));
    act(() => useSheetProps.setState({ isOpen: true }));

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Jiwoo");
  });
});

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
