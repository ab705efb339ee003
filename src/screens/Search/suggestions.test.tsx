import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { AcademyPrice } from "../../components/academy/AcademyPrice";
import { selectSearchRegion } from "../../state/search";
import { SearchScreen } from ".";

// Only a card renders a price, so the calls count card renders.
jest.mock("../../components/academy/AcademyPrice", () => ({ AcademyPrice: jest.fn(() => null) }));

const SONGDO = { sido: "인천광역시", sigungu: "연수구", dong: "송도동" };

const getInput = () => screen.getByLabelText("Name, area or subject");
const getLastSearchQuery = () => listRequests("searchAcademies").at(-1)?.query;

async function typeText(text) {
  await renderScreen(SearchScreen);
  fireEvent.changeText(getInput(), text);
}

async function typeFilterWords() {
  const suggestion = { region: SONGDO, subjects: ["math"], grade: null, searchText: "" };
  testEnvironment.api.directory.filterSuggestions.push({ ...suggestion, academyCount: 326 });
  await typeText("송도 수하");
  await screen.findByText("송도동 Math academies");
}

it("renders no result card again on a keystroke", async () => {
  testEnvironment.api.directory.academies.push(buildAcademy());
  selectSearchRegion(SONGDO);
  await renderScreen(SearchScreen);
  await screen.findByText("한걸음수학학원");
  AcademyPrice.mockClear();

  fireEvent.changeText(getInput(), "한");

  await screen.findByRole("heading", { name: "Academies" });
  expect(AcademyPrice).not.toHaveBeenCalled();
});

it("searches by the filters of a pressed suggestion", async () => {
  await typeFilterWords();

  await pressButton(/송도동 Math academies/);

  await screen.findByText("0 academies");
  expect(getLastSearchQuery()).toEqual({ ...SONGDO, subject: ["math"], sort: "relevance" });
});

it("turns submitted filter words into chips", async () => {
  await typeFilterWords();

  fireEvent(getInput(), "submitEditing");

  await screen.findByRole("button", { name: "Area: Incheon 연수구 송도동" });
  await screen.findByText("0 academies");
  expect(getInput()).toHaveDisplayValue("");
});

it("searches by the trimmed text when no word names a filter", async () => {
  await typeText(" ㅎㄱㅇ ");

  fireEvent(getInput(), "submitEditing");

  await waitFor(() => expect(getLastSearchQuery()?.searchText).toBe("ㅎㄱㅇ"));
});

it("shows a notice for a sports school search", async () => {
  testEnvironment.api.directory.searchNotices.isSportsSchoolSearch = true;

  await typeText("태권도");

  expect(await screen.findByText(/^Sports schools/)).toBeOnTheScreen();
});
