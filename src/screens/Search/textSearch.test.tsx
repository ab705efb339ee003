import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { applyFilterSuggestion, selectSearchRegion, updateSearch } from "../../state/search";
import { EMPTY_FILTERS } from "../../utils/directory/searchCriteria";
import { SearchScreen } from ".";

const YANGCHEON = { sido: "서울특별시", sigungu: "양천구" };
const MOKDONG = { ...YANGCHEON, dong: "목동" };
const SINJEONG = { ...YANGCHEON, dong: "신정동" };
const NAME = "새봄어학원";
const NAME_QUERY = { searchText: NAME, sort: "relevance" };

const getInput = () => screen.getByLabelText("Name, area or subject");
const getLastSearchQuery = () => listRequests("searchAcademies").at(-1)?.query;

async function typeAcademyName(academyRegion) {
  testEnvironment.api.directory.academies.push(buildAcademy({ name: NAME, ...academyRegion }));
  await renderScreen(SearchScreen);
  fireEvent.changeText(getInput(), NAME);
  await screen.findByRole("heading", { name: "Academies" });
}

async function submitAcademyName(academyRegion) {
  await typeAcademyName(academyRegion);
  fireEvent(getInput(), "submitEditing");
  await screen.findByText(/^\d+ academ/);
}

describe("after text has set a region and filters", () => {
  beforeEach(() => {
    applyFilterSuggestion({ region: MOKDONG, subjects: ["math"], grade: "high", searchText: "" });
  });

  it("submits a name without those filters", async () => {
    await submitAcademyName(MOKDONG);

    expect(getLastSearchQuery()).toEqual({ ...MOKDONG, ...NAME_QUERY });
  });

  it("widens the region until it contains the best match", async () => {
    await submitAcademyName(SINJEONG);

    await waitFor(() => expect(getLastSearchQuery()).toEqual({ ...YANGCHEON, ...NAME_QUERY }));
  });

  it("starts the same search from the first suggestion row", async () => {
    await typeAcademyName(SINJEONG);

    await pressButton(/^See results for/);

    await waitFor(() => expect(getLastSearchQuery()).toEqual({ ...YANGCHEON, ...NAME_QUERY }));
  });

  it("keeps filters that were then chosen in a picker", async () => {
    updateSearch({ filters: { ...EMPTY_FILTERS, grade: "middle" } });

    await submitAcademyName(MOKDONG);

    expect(getLastSearchQuery()).toMatchObject({ grade: "middle", searchText: NAME });
  });

  it("keeps a region that was then chosen in a picker", async () => {
    selectSearchRegion(MOKDONG);

    await submitAcademyName(SINJEONG);

    expect(getLastSearchQuery()).toEqual({ ...MOKDONG, ...NAME_QUERY });
  });
});
