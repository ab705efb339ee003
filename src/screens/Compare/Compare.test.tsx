import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";
import { buildAcademy, buildCourse } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { updateComparisonEntry, useComparisonStore } from "../../state/comparison";
import { addToComparison } from "../../state/comparisonActions";
import { CompareScreen } from ".";

function compareAcademy(course = {}, name = "한걸음") {
  const academy = buildAcademy({ name, courses: [buildCourse(course)] });
  testEnvironment.api.directory.academies.push(academy);
  addToComparison(academy);
  return academy;
}

async function enterHours(fieldLabel, text) {
  await pressButton(/^Hours a month at/);
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text);
  await pressButton("Save");
}

describe("CompareScreen", () => {
  it("recalculates the total for fractional hours", async () => {
    compareAcademy({
      monthlyFeeKRW: 320_000,
      monthlyMinutes: 960,
      extras: [{ label: "교재비", amountKRW: 50_000 }],
    });
    await renderScreen(CompareScreen);

    await enterHours("Hours a month to compare", "12.5");

    expect(await screen.findByText("300,000")).toBeOnTheScreen();
  });

  it("rejects 0 hours", async () => {
    compareAcademy();
    await renderScreen(CompareScreen);

    await enterHours("Hours a month to compare", "0");

    expect(await screen.findByText(/^Enter 0.5 to 744 hours/)).toBeOnTheScreen();
  });

  it("labels a total without hours as partial", async () => {
    compareAcademy({ monthlyMinutes: null });

    await renderScreen(CompareScreen);

    expect(screen.getByText("partial")).toBeOnTheScreen();
  });

  it("completes a partial total once the covered hours are entered", async () => {
    compareAcademy({ monthlyFeeKRW: 200_000, monthlyMinutes: null });
    await renderScreen(CompareScreen);

    await enterHours("Hours that the ₩200,000 fee covers", "8");

    await screen.findByText("25,000");
    expect(screen.queryByText("partial")).toBeNull();
  });

  it("marks a quoted fee as entered", async () => {
    const academy = buildAcademy({ name: "새봄", courses: [] });
    testEnvironment.api.directory.academies.push(academy);
    addToComparison(academy);
    await renderScreen(CompareScreen);

    await pressButton("Class fee at 새봄: Enter");
    fireEvent.changeText(await screen.findByLabelText("Fee a month"), "28만");
    await pressButton("Save");

    expect(await screen.findByText("280,000*")).toBeOnTheScreen();
  });

  it("adds an extra that the listing lacks to the total", async () => {
    compareAcademy({ monthlyFeeKRW: 320_000 });
    await renderScreen(CompareScreen);

    await pressButton("Your extras for 한걸음");
    fireEvent.press(await screen.findByRole("radio", { name: "Textbooks" }));
    fireEvent.changeText(screen.getByLabelText("Amount a month"), "3만");
    await pressButton("Add this extra");

    expect(await screen.findByText("350,000")).toBeOnTheScreen();
  });

  it("discards the entered hours when another course is chosen", async () => {
    const academy = compareAcademy();
    academy.courses.push(buildCourse({ name: "고등 심화", monthlyMinutes: 1200 }));
    updateComparisonEntry(academy.id, { hours: 4 });
    await renderScreen(CompareScreen);

    await pressButton(/^Course at/);
    fireEvent.press(await screen.findByText("고등 심화"));

    expect(await screen.findByText("20h")).toBeOnTheScreen();
  });

  it("restores a removed column at its index, with its hours", async () => {
    updateComparisonEntry(compareAcademy({}, "가").id, { hours: 4 });
    compareAcademy({}, "나");
    const expectedEntries = useComparisonStore.getState().entries;
    await renderScreen(CompareScreen);

    await pressButton("Remove 가 from compare");
    await pressButton("Undo");

    expect(useComparisonStore.getState().entries).toEqual(expectedEntries);
  });

  it("shows the old and the new price of a changed course", async () => {
    const academy = compareAcademy({ monthlyFeeKRW: 320_000 });
    academy.courses = [buildCourse({ monthlyFeeKRW: 340_000 })];

    await renderScreen(CompareScreen);

    expect(await screen.findByText("₩320,000 → ₩340,000")).toBeOnTheScreen();
  });

  it("shows a notice for a compared academy that has closed", async () => {
    compareAcademy().status = "closed";

    await renderScreen(CompareScreen);

    expect(await screen.findByText("한걸음 has closed, so it isn't ranked.")).toBeOnTheScreen();
  });

  it("keeps the chosen course offline when its academy is added again", async () => {
    const chosenCourse = buildCourse({ name: "고등 심화" });
    const academy = buildAcademy({ courses: [buildCourse(), chosenCourse] });
    addToComparison(academy, chosenCourse);
    onlineManager.setOnline(false);

    addToComparison(academy);
    await renderScreen(CompareScreen);

    expect(await screen.findByText("고등 심화")).toBeOnTheScreen();
  });

  it("shows the stored course offline when the listing is not cached", async () => {
    onlineManager.setOnline(false);
    compareAcademy({ monthlyFeeKRW: 320_000, monthlyMinutes: 960 });

    await renderScreen(CompareScreen);

    expect(await screen.findByText("20,000")).toBeOnTheScreen();
  });
});
