import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy } from "../../../../test/factories/academies";
import { buildComparisonEntry } from "../../../../test/factories/comparison";
import { pressButton } from "../../../../test/pressButton";
import { renderScreen } from "../../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../../test/testEnvironment";
import { replaceComparisonEntries, useComparisonStore } from "../../../state/comparison";
import { setSession } from "../../../state/session";
import {
  clearOtherAccountComparison,
  loadComparison,
  startSavingComparison,
} from "../../../sync/comparisonSync";
import { ComparisonConflictSheet } from "./ComparisonConflictSheet";

const getSavedEntries = () => testEnvironment.api.account.comparison.entries;

function createEntries(...names) {
  const academies = names.map((name) => buildAcademy({ name }));
  testEnvironment.api.directory.academies.push(...academies);
  return academies.map((academy) => buildComparisonEntry(academy, { hours: 12 }));
}

async function renderConflict(
  guestEntries = createEntries("마"),
  savedEntries = createEntries("가", "나", "다", "라"),
) {
  replaceComparisonEntries(guestEntries);
  testEnvironment.api.account.comparison.entries = savedEntries;
  await loadComparison(signInAs("parent").userId);
  await renderScreen(ComparisonConflictSheet);
  await screen.findByText("Which ones to keep?");
  return { guestEntries, savedEntries };
}

async function pressCheckbox(name) {
  fireEvent.press(await screen.findByRole("checkbox", { name }));
}

let stopSavingComparison;
beforeEach(() => {
  stopSavingComparison = startSavingComparison();
});
afterEach(() => stopSavingComparison());

describe("ComparisonConflictSheet", () => {
  it("saves the selected entries of both comparisons, with their values", async () => {
    const { guestEntries, savedEntries } = await renderConflict();

    await pressCheckbox(/^라/);
    await pressCheckbox(/^마/);
    await pressButton("Keep 4");

    await waitFor(() =>
      expect(getSavedEntries()).toEqual([...savedEntries.slice(0, 3), ...guestEntries]),
    );
  });

  it("changes neither comparison when the choice is postponed", async () => {
    const { guestEntries, savedEntries } = await renderConflict();

    await pressButton("Later");

    expect([useComparisonStore.getState().entries, getSavedEntries()]).toEqual([
      guestEntries,
      savedEntries,
    ]);
  });

  it("rejects a fifth selection", async () => {
    await renderConflict();

    await pressCheckbox(/^마/);

    expect(screen.getByRole("checkbox", { name: /^마/ })).not.toBeChecked();
  });

  it("keeps only one of two entries for the same academy", async () => {
    const savedEntries = createEntries("가");
    const { guestEntries } = await renderConflict([{ ...savedEntries[0], hours: 8 }], savedEntries);

    await pressCheckbox(/8h/);
    await pressButton("Keep 1");

    await waitFor(() => expect(getSavedEntries()).toEqual(guestEntries));
  });

  it("closes at sign-out", async () => {
    await renderConflict();

    act(() => {
      setSession(null);
      clearOtherAccountComparison();
    });

    expect(screen.queryByText("Which ones to keep?")).toBeNull();
  });
});
