import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Modal, Platform } from "react-native";
import { create } from "zustand";
import { renderScreen } from "../../../test/renderScreen";
import { DURATION_MS } from "../../constants/theme";
import { showDialog } from "../../state/dialog";
import { showErrorToast } from "../../state/toast";
import { Sheet } from "./Sheet";

const useOpenTitles = create(() => ({ titles: [], isMenuMounted: true }));

function TestSheet({ title, isDirty = false, children = null }) {
  const { titles } = useOpenTitles();
  const close = () => useOpenTitles.setState({ titles: titles.filter((other) => other !== title) });
  return (
    <Sheet title={title} isOpen={titles.includes(title)} isDirty={isDirty} onClose={close}>
      {children}
    </Sheet>
  );
}

function SheetsScreen() {
  const { isMenuMounted } = useOpenTitles();
  return (
    <>
      <TestSheet isDirty title="Class">
        <TestSheet title="Time" />
      </TestSheet>
      {isMenuMounted && <TestSheet title="Menu" />}
      <TestSheet title="Report" />
    </>
  );
}

async function renderSheets(titles) {
  useOpenTitles.setState({ titles, isMenuMounted: true });
  await renderScreen(SheetsScreen);
}

const changeSheets = (changes) => act(async () => useOpenTitles.setState(changes));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listModals = () => screen.UNSAFE_queryAllByType(Modal);
const emitModalEvent = (name) => act(async () => listModals().at(-1).props[name]());

describe("a nested sheet", () => {
  it("is a second modal on Android only", async () => {
    await renderSheets(["Class", "Time"]);

    expect(screen.getByText("Time")).toBeOnTheScreen();
    expect(listModals()).toHaveLength(Platform.select({ ios: 1, android: 2 }));
  });

  it("leaves no layer when its parent closes", async () => {
    await renderSheets(["Class", "Time"]);

    await changeSheets({ titles: ["Time", "Report"] });
    await advanceTime(1000);

    expect(listModals()).toHaveLength(1);
    expect(screen.getByText("Report")).toBeOnTheScreen();
  });
});

describe("a sheet that opens while another closes", () => {
  it("waits for the dismissal on iOS only", async () => {
    await renderSheets(["Menu"]);

    await changeSheets({ titles: ["Report"] });
    await advanceTime(DURATION_MS.sheet);

    expect(screen.queryAllByText("Report")).toHaveLength(Platform.select({ ios: 0, android: 1 }));
  });

  it("is presented after onDismiss", async () => {
    await renderSheets(["Menu"]);
    await changeSheets({ titles: ["Report"] });
    await advanceTime(DURATION_MS.sheet);

    await emitModalEvent("onDismiss");

    expect(screen.getByText("Report")).toBeOnTheScreen();
  });

  it("is presented after a timeout when the other was unmounted", async () => {
    await renderSheets(["Menu"]);

    await changeSheets({ titles: ["Report"], isMenuMounted: false });
    await advanceTime(300);

    expect(screen.getByText("Report")).toBeOnTheScreen();
  });
});

describe("a dialog that opens while a sheet closes", () => {
  it("mounts once", async () => {
    await renderSheets(["Menu"]);
    await changeSheets({ titles: [] });
    const addListener = jest.spyOn(BackHandler, "addEventListener").mockClear();

    await act(async () => void showDialog({ title: "Block?", confirmLabel: "OK" }));
    await advanceTime(DURATION_MS.sheet);

    expect(screen.getByText("Block?")).toBeOnTheScreen();
    expect(addListener).toHaveBeenCalledTimes(1);
  });
});

describe("a toast above a sheet that closes", () => {
  async function closeSheetBelowToast() {
    await renderSheets(["Menu"]);
    await act(async () => showErrorToast("Failed"));
    await advanceTime(3000);
    await changeSheets({ titles: [] });
    await advanceTime(DURATION_MS.sheet);
  }

  it("is announced once", async () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();

    await closeSheetBelowToast();

    expect(announce).toHaveBeenCalledTimes(1);
  });

  it("keeps its timeout", async () => {
    await closeSheetBelowToast();

    await advanceTime(3000);

    expect(screen.queryByText("Failed")).toBeNull();
  });
});

describe("the back button", () => {
  it("requires a confirmation before it discards a sheet's input", async () => {
    await renderSheets(["Class"]);

    await emitModalEvent("onRequestClose");

    expect(screen.getByText("Keep editing")).toBeOnTheScreen();
  });

  it("requires no confirmation while a saved sheet slides out", async () => {
    await renderSheets(["Class"]);
    await changeSheets({ titles: [] });

    await emitModalEvent("onRequestClose");

    expect(screen.queryByText("Keep editing")).toBeNull();
  });

  it("closes a dialog and keeps the sheet below it", async () => {
    await renderSheets(["Menu"]);
    await act(async () => void showDialog({ title: "Block?", confirmLabel: "OK" }));

    await emitModalEvent("onRequestClose");

    expect(screen.queryByText("Block?")).toBeNull();
    expect(useOpenTitles.getState().titles).toEqual(["Menu"]);
  });

  it("closes a dialog and keeps the screen below it", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderSheets([]);
    await act(async () => void showDialog({ title: "Block?", confirmLabel: "OK" }));

    const isHandled = await act(async () => addListener.mock.lastCall[1]());

    expect(isHandled).toBe(true);
    expect(screen.queryByText("Block?")).toBeNull();
  });
});
