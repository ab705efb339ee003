import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { RosterPasteScreen } from ".";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-20T12:00:00+09:00") }));
afterEach(() => jest.useRealTimers());

async function pasteList(text: string) {
  await renderMemberScreen(RosterPasteScreen);
  fireEvent.changeText(await screen.findByLabelText("Student list"), text);
}

async function submitStudent() {
  const addRosterEntries = jest.fn();
  testEnvironment.api.handlers.addRosterEntries = addRosterEntries;
  await pressButton("Add 1 student");
  await waitFor(() => expect(addRosterEntries).toHaveBeenCalled());
  return addRosterEntries.mock.calls[0][0].body.entries[0];
}

describe("RosterPasteScreen on January 20", () => {
  it("records January as paid when the payment day has passed", async () => {
    await pasteList("김지우, 19일, 30만");

    expect((await submitStudent()).paidMonth).toBe("2027-01");
  });

  it("leaves January unpaid when the payment day is today", async () => {
    await pasteList("김지우, 20일, 30만");

    expect((await submitStudent()).paidMonth).toBeUndefined();
  });

  it("leaves January unpaid when the director turns the switch off", async () => {
    await pasteList("김지우, 5일, 30만");

    await fireEventAsync.press(screen.getByRole("switch"));

    expect((await submitStudent()).paidMonth).toBeUndefined();
  });

  it("has no switch for a paused student, who gets no invoice", async () => {
    await pasteList("김지우, 5일, 30만, 휴원");

    expect(screen.getByRole("button", { name: "Add 1 student" })).toBeEnabled();
    expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
  });
});
