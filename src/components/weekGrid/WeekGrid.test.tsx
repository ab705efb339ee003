import { fireEventAsync, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { WeekGrid } from "./WeekGrid";

const DAYS = ["Mon", "Tue", "Wed", "Thu", "Fri"].map((label, index) => ({
  weekday: index + 1,
  label,
}));

function buildBlock(weekday, title) {
  return {
    weekday,
    start: "16:00",
    end: "17:00",
    title,
    description: title,
    tone: "primary",
    onPress: jest.fn(),
  };
}

async function renderGrid(mondayBlockCount) {
  const mondayBlocks = Array.from({ length: mondayBlockCount }, () => buildBlock(1, "Math"));
  await renderScreen(() => (
    <WeekGrid days={DAYS} blocks={[...mondayBlocks, buildBlock(2, "Art")]} />
  ));
}

it("shows every day while the blocks are wide enough to label", async () => {
  await renderGrid(2);

  expect(screen.getByRole("button", { name: "Art" })).toBeOnTheScreen();
});

it("shows only the selected day when many blocks overlap", async () => {
  await renderGrid(6);

  await fireEventAsync.press(screen.getByRole("radio", { name: "Tue" }));

  expect(screen.getAllByRole("button", { name: /Art|Math/ })).toHaveLength(1);
});

describe("blocks narrower than a touch target", () => {
  async function selectMonday() {
    await renderGrid(4);
    await fireEventAsync.press(screen.getByRole("radio", { name: "Mon" }));
  }

  it("shows only the selected day", async () => {
    await selectMonday();

    expect(screen.queryByRole("button", { name: "Art" })).not.toBeOnTheScreen();
  });

  it("returns to the week", async () => {
    await selectMonday();

    await fireEventAsync.press(screen.getByRole("radio", { name: "Week" }));

    expect(screen.getByRole("button", { name: "Art" })).toBeOnTheScreen();
  });
});

it("omits the early hours of other days when it shows one day", async () => {
  const mondayBlocks = Array.from({ length: 6 }, () => buildBlock(1, "Math"));
  const blocks = [...mondayBlocks, { ...buildBlock(2, "Art"), start: "10:00" }];

  await renderScreen(() => <WeekGrid days={DAYS} blocks={blocks} />);

  expect(screen.getAllByRole("button", { name: "Math" })[0]).toHaveStyle({ top: 2 * 52 });
});

it("makes a 30-minute block 44 points high", async () => {
  const blocks = [{ ...buildBlock(1, "Piano"), end: "16:30" }];

  await renderScreen(() => <WeekGrid days={DAYS} blocks={blocks} />);

  expect(screen.getByRole("button", { name: "Piano" })).toHaveStyle({ height: 44 });
});
