import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { queryClient } from "../../cache/queryClient";
import { AcademyTile } from "../../components/academy/AcademyTile";
import { updateComparisonEntry, useComparisonStore } from "../../state/comparison";
import { addToComparison } from "../../state/comparisonActions";
import { selectSearchRegion, updateSearch, useSearchStore } from "../../state/search";
import { EMPTY_FILTERS } from "../../utils/directory/searchCriteria";
import { SearchScreen } from ".";

// Every render of a card renders its tile, so the calls count card renders.
jest.mock("../../components/academy/AcademyTile", () => ({ AcademyTile: jest.fn(() => null) }));

const getLastSearchQuery = () => listRequests("searchAcademies").at(-1).query;

async function renderSearch(academies = [buildAcademy()]) {
  testEnvironment.api.directory.academies.push(...academies);
  const result = await renderScreen(SearchScreen);
  await screen.findByText(/^\d+ academ/);
  return result;
}

beforeEach(() => selectSearchRegion({}));

describe("SearchScreen", () => {
  it("renders no card again when one is added to the comparison", async () => {
    await renderSearch([buildAcademy({ name: "가" }), buildAcademy({ name: "나" })]);
    AcademyTile.mockClear();

    fireEvent.press(screen.getByRole("checkbox", { name: "Add 가 to compare" }));

    expect(await screen.findByText("1 selected")).toBeOnTheScreen();
    expect(AcademyTile).not.toHaveBeenCalled();
  });

  it("offers undo when a deselected academy has entered hours", async () => {
    const academy = buildAcademy({ name: "가" });
    addToComparison(academy);
    updateComparisonEntry(academy.id, { hours: 4 });
    await renderSearch([academy]);

    fireEvent.press(screen.getByRole("checkbox", { name: "Add 가 to compare" }));
    await pressButton("Undo");

    expect(useComparisonStore.getState().entries).toMatchObject([{ hours: 4 }]);
  });

  it("shows stored results after a restart, before any response", async () => {
    await renderSearch([buildAcademy({ name: "저장된학원" })]);
    await screen.unmountAsync();
    queryClient.clear();
    testEnvironment.api.handlers.searchAcademies = () => new Promise(jest.fn());

    await renderScreen(SearchScreen);

    expect(await screen.findByText("저장된학원")).toBeOnTheScreen();
  });

  it("starts in relevance order", async () => {
    await renderSearch();

    expect(getLastSearchQuery().sort).toBe("relevance");
  });

  it("loads a search that failed offline when the connection returns", async () => {
    testEnvironment.api.directory.academies.push(buildAcademy({ name: "새봄학원" }));
    onlineManager.setOnline(false);
    await renderScreen(SearchScreen);
    await screen.findByText(/You're offline/);

    act(() => onlineManager.setOnline(true));

    expect(await screen.findByText("새봄학원")).toBeOnTheScreen();
  });

  it("opens the region picker from the prompt above a nationwide list", async () => {
    await renderSearch();

    await pressButton("Choose where you live");

    expect(await screen.findByText("Choose an area")).toBeOnTheScreen();
  });

  it("omits the region prompt once a region is selected", async () => {
    updateSearch({ region: { sido: "서울특별시" } });

    await renderSearch();

    expect(screen.queryByText("Choose where you live")).toBeNull();
  });

  it("labels an unknown price as not listed", async () => {
    await renderSearch([buildAcademy({ courses: [] })]);

    expect(screen.getByText("Tuition not listed")).toBeOnTheScreen();
  });

  it("shows the road only for academies that share a name", async () => {
    await renderSearch([
      buildAcademy({ road: "도곡로 1" }),
      buildAcademy({ road: "삼성로 2" }),
      buildAcademy({ name: "새봄학원", road: "역삼로 3" }),
    ]);

    expect(screen.getAllByText(/도곡로 1|삼성로 2/)).toHaveLength(2);
    expect(screen.queryByText(/역삼로 3/)).toBeNull();
  });

  it("omits the selected dong from each card", async () => {
    const academy = buildAcademy();
    const { sido, sigungu, dong } = academy;
    updateSearch({ region: { sido, sigungu, dong } });

    await renderSearch([academy]);

    expect(screen.getByRole("button", { name: new RegExp(academy.name) })).not.toHaveTextContent(
      new RegExp(dong),
    );
  });

  it("shows a chip for the capacity filter while it is set", async () => {
    updateSearch({ filters: { ...EMPTY_FILTERS, minCapacity: 10 } });

    await renderSearch();

    expect(screen.getByRole("button", { name: "10+ seats" })).toBeOnTheScreen();
  });

  it("counts the academies that are hidden only by an unknown subject", async () => {
    Object.assign(testEnvironment.api.directory.unknownCounts, { total: 609, subject: 609 });
    updateSearch({ filters: { ...EMPTY_FILTERS, subjects: ["math"] } });
    await renderSearch();

    expect(screen.getByText("609 with no listed subject are hidden.")).toBeOnTheScreen();
  });

  it("requests the academies with an unknown grade from an empty list", async () => {
    Object.assign(testEnvironment.api.directory.unknownCounts, { total: 97, grade: 97 });
    updateSearch({ filters: { ...EMPTY_FILTERS, grade: "elementary" } });
    await renderSearch([]);

    await pressButton("Show 97 more");

    await waitFor(() => expect(getLastSearchQuery().includeUnknown).toBe(true));
    await screen.findByText("0 academies");
  });

  it("offers the academies with an unknown grade once in an empty list", async () => {
    Object.assign(testEnvironment.api.directory.unknownCounts, { total: 97, grade: 97 });
    updateSearch({ filters: { ...EMPTY_FILTERS, grade: "elementary" } });

    await renderSearch([]);

    expect(screen.getAllByText(/97/)).toHaveLength(1);
  });

  it("opens the detail screen with the filters that priced the card", async () => {
    const academy = buildAcademy();
    updateSearch({ filters: { ...EMPTY_FILTERS, subjects: ["math"], grade: "middle" } });
    const { navigationActions } = await renderSearch([academy]);

    fireEvent.press(screen.getByText(academy.name));

    expect(navigationActions[0].payload.params).toEqual({
      academyId: academy.id,
      courseId: academy.price.course.id,
      priceSelection: { subject: ["math"], grade: "middle" },
    });
  });

  it("offers the academies that are hidden only by an unknown tuition", async () => {
    Object.assign(testEnvironment.api.directory.unknownCounts, { total: 96, tuition: 96 });
    updateSearch({ filters: { ...EMPTY_FILTERS, maxTuitionKRW: 450_000 } });
    await renderSearch();

    expect(screen.getByText("96 with no listed tuition are hidden.")).toBeOnTheScreen();
  });

  it("requests the academies with an unknown tuition on Include", async () => {
    Object.assign(testEnvironment.api.directory.unknownCounts, { total: 96, tuition: 96 });
    updateSearch({ filters: { ...EMPTY_FILTERS, maxTuitionKRW: 450_000 } });
    await renderSearch();

    await pressButton("Include");

    await screen.findByText("Includes academies with no listed tuition.");
    expect(getLastSearchQuery().includeUnknown).toBe(true);
  });

  it("rejects a maximum tuition below the minimum", async () => {
    await renderSearch();
    await pressButton("Filters");

    fireEvent.changeText(await screen.findByLabelText("Minimum tuition"), "30만");
    fireEvent.changeText(screen.getByLabelText("Maximum tuition"), "200000");

    expect(screen.getByText("The maximum is below the minimum.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Show academies" })).toBeDisabled();
  });

  it("leaves the filters unchanged when their sheet is dismissed", async () => {
    await renderSearch();
    await pressButton("Filters");
    fireEvent.press(await screen.findByRole("checkbox", { name: "Math" }));

    await pressButton("Close");

    expect(useSearchStore.getState().filters).toEqual(EMPTY_FILTERS);
  });

  it("names the filters that leave the list empty", async () => {
    updateSearch({ filters: { ...EMPTY_FILTERS, subjects: ["art"], grade: "middle" } });

    await renderSearch([]);

    expect(screen.getByText("Try again without “Art · Middle”.")).toBeOnTheScreen();
  });

  it("offers to clear the filters when nothing matches", async () => {
    updateSearch({ filters: { ...EMPTY_FILTERS, subjects: ["art"] } });
    await renderSearch([]);

    await pressButton("Clear filters");

    expect(await screen.findByRole("button", { name: "Subject" })).toBeOnTheScreen();
  });

  it("opens a recent search from an uncached one while offline", async () => {
    await renderSearch([buildAcademy({ name: "저장된학원" })]);
    act(() => {
      onlineManager.setOnline(false);
      updateSearch({ region: { sido: "부산광역시" } });
    });

    await pressButton("See recent searches");
    await pressButton("Nationwide");

    expect(await screen.findByText("저장된학원")).toBeOnTheScreen();
  });
});
