import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy } from "../../../../test/factories/academies";
import { pressButton } from "../../../../test/pressButton";
import { renderScreen } from "../../../../test/renderScreen";
import {
  holdResponses,
  listRequestedOperations,
  listRequests,
  refuseOperation,
  testEnvironment,
} from "../../../../test/testEnvironment";
import { setSearchOrigin, updateSearch, useSearchStore } from "../../../state/search";
import { EMPTY_FILTERS } from "../../../utils/directory/searchCriteria";
import { SearchScreen } from "..";

const POINT = { lat: 37.5, lng: 127.06 };
const BOUNDS = { south: 37.49, west: 127.05, north: 37.51, east: 127.07 };
const SONGPA = { sido: "서울특별시", sigungu: "송파구" };
const BUSAN = { sido: "부산광역시" };

const getLastQuery = (operationId) => listRequests(operationId).at(-1)?.query;
const listCameraMoves = () =>
  testEnvironment.services.mapHost.sentMessages.filter(({ type }) => type === "moveCamera");

function sendFromPage(message) {
  fireEvent(screen.getByLabelText("Map of academies"), "message", JSON.stringify(message));
}

async function renderMap(markers = []) {
  testEnvironment.api.markers.items.push(...markers);
  testEnvironment.api.directory.regions.push({ ...SONGPA, dong: null, bounds: BOUNDS });
  Object.assign(testEnvironment.api.markers.enclosingRegion, SONGPA);
  await renderScreen(SearchScreen);
  await pressButton("Show map");
  sendFromPage({ type: "ready" });
  sendFromPage({ type: "viewportChange", viewport: { center: POINT, zoom: 15, bounds: BOUNDS } });
  await screen.findByText(/in view$/);
}

function pressFirstMarker() {
  const [marker] = testEnvironment.services.mapHost.getScene().markers;
  sendFromPage({ type: "markerPress", markerIds: [marker.id] });
}

async function searchThisArea() {
  sendFromPage({ type: "drag" });
  await pressButton("Search this area");
  await waitFor(() => expect(screen.queryByText("Search this area")).toBeNull());
  await waitFor(() => expect(screen.queryByLabelText("Loading")).toBeNull());
}

describe("the search map", () => {
  it("requests the visible markers under the list's filters", async () => {
    updateSearch({ region: SONGPA, filters: { ...EMPTY_FILTERS, subjects: ["math"] } });

    await renderMap();

    expect(getLastQuery("listMarkers")).toEqual({ ...SONGPA, ...BOUNDS, subject: ["math"] });
  });

  it("restores its camera after the list was shown", async () => {
    updateSearch({ region: SONGPA });
    await renderMap();

    await pressButton("Show list");
    await pressButton("Show map");
    sendFromPage({ type: "ready" });

    expect(listCameraMoves().at(-1).camera).toEqual({ center: POINT, zoom: 15, bottomInset: 0 });
  });

  it("opens on a region that was picked while the list was shown", async () => {
    await renderMap();
    await pressButton("Show list");

    act(() => updateSearch({ region: SONGPA }));
    await pressButton("Show map");
    sendFromPage({ type: "ready" });

    await waitFor(() => expect(listCameraMoves().at(-1).camera).toEqual({ bounds: BOUNDS }));
  });

  it("moves the camera to a picked region", async () => {
    await renderMap();

    act(() => updateSearch({ region: SONGPA }));

    await waitFor(() => expect(listCameraMoves().at(-1).camera).toEqual({ bounds: BOUNDS }));
  });

  it("requests the region's bounds together with the list", async () => {
    updateSearch({ region: SONGPA });
    holdResponses();

    await renderScreen(SearchScreen);

    await waitFor(() =>
      expect(listRequestedOperations()).toEqual(["listRegions", "searchAcademies"]),
    );
  });

  it("fits a whole district with no response after the choice", async () => {
    updateSearch({ region: { ...SONGPA, dong: "잠실동" } });
    const districtBounds = { ...BOUNDS, north: 37.6 };
    testEnvironment.api.handlers.listRegions = ({ query }) => ({
      items: [
        query.sigungu
          ? { ...SONGPA, dong: "잠실동", name: "잠실동", bounds: BOUNDS, academyCount: 1 }
          : { ...SONGPA, dong: null, bounds: districtBounds },
      ],
    });
    await renderMap();
    await pressButton(/잠실동/);
    await screen.findByRole("button", { name: /^잠실동,/ });
    holdResponses();

    await pressButton(/^All of 송파구/);

    await waitFor(() =>
      expect(listCameraMoves().at(-1).camera).toEqual({ bounds: districtBounds }),
    );
  });

  it("requests a searched area's markers before its region is known", async () => {
    updateSearch({ region: BUSAN });
    await renderMap();
    holdResponses();

    sendFromPage({ type: "drag" });
    await pressButton("Search this area");

    await waitFor(() => expect(getLastQuery("listMarkers")).toEqual(BOUNDS));
  });

  it("filters by the searched area's region after the next movement", async () => {
    await renderMap();
    await searchThisArea();

    const bounds = { ...BOUNDS, north: 37.6 };
    sendFromPage({ type: "viewportChange", viewport: { center: POINT, zoom: 14, bounds } });

    await waitFor(() => expect(getLastQuery("listMarkers")).toEqual({ ...SONGPA, ...bounds }));
  });

  it("keeps the region's markers when Search this area fails", async () => {
    updateSearch({ region: BUSAN });
    await renderMap();
    testEnvironment.api.handlers.listMarkers = () => ({ items: [], totalCount: 7 });
    refuseOperation("getEnclosingRegion", 503, "unavailable", "Try later.");

    sendFromPage({ type: "drag" });
    await pressButton("Search this area");
    await screen.findByText("Try later.");

    expect(screen.getByText("No academies to show here")).toBeOnTheScreen();
  });

  it("sets the region on Search this area", async () => {
    await renderMap();

    await searchThisArea();

    expect(useSearchStore.getState().region).toEqual(SONGPA);
  });

  it("keeps the camera on Search this area", async () => {
    await renderMap();

    await searchThisArea();

    expect(listCameraMoves()).toHaveLength(1);
  });

  it.each([
    [
      { kind: "building", lowestMonthlyTotalKRW: null },
      { buildingLat: POINT.lat, buildingLng: POINT.lng },
    ],
    [
      { kind: "dong", ...SONGPA, dong: "잠실동" },
      { ...SONGPA, dong: "잠실동", precision: "dong" },
    ],
  ])("lists the academies of the marker %j", async (marker, expectedQuery) => {
    testEnvironment.api.directory.academies.push(buildAcademy({ name: "바른학원" }));
    await renderMap([{ ...POINT, academyCount: 2, ...marker }]);

    pressFirstMarker();

    expect(await screen.findByText("바른학원")).toBeOnTheScreen();
    expect(getLastQuery("searchAcademies")).toMatchObject(expectedQuery);
  });

  it("requests a cluster's academies before any response", async () => {
    await renderMap([
      { kind: "cluster", ...POINT, academyCount: 2, areaNames: [], bounds: BOUNDS },
    ]);
    holdResponses();

    pressFirstMarker();

    await waitFor(() =>
      expect(getLastQuery("searchAcademies")).toMatchObject({
        clusterSouth: BOUNDS.south,
        clusterWest: BOUNDS.west,
        clusterNorth: BOUNDS.north,
        clusterEast: BOUNDS.east,
      }),
    );
  });

  it("does not filter a searched area's building by the earlier region", async () => {
    updateSearch({ region: BUSAN });
    await renderMap([{ kind: "building", ...POINT, academyCount: 2, lowestMonthlyTotalKRW: null }]);
    holdResponses();
    sendFromPage({ type: "drag" });
    await pressButton("Search this area");

    pressFirstMarker();

    await waitFor(() => expect(getLastQuery("searchAcademies")).toHaveProperty("buildingLat"));
    expect(getLastQuery("searchAcademies").sido).toBeUndefined();
  });

  it("moves to the position on My location without changing the stored region", async () => {
    testEnvironment.services.location.getCurrentPosition.mockResolvedValue({
      status: "located",
      position: { ...POINT, accuracyM: 10 },
    });
    updateSearch({ region: BUSAN });
    await renderMap();

    await pressButton("My location");

    await waitFor(() => expect(listCameraMoves().at(-1)?.camera.center).toEqual(POINT));
    await screen.findByText(/in view$/);
    expect(useSearchStore.getState().region).toEqual(BUSAN);
  });

  it("marks a position that was found while the list was shown", async () => {
    setSearchOrigin(POINT);

    await renderMap();

    expect(testEnvironment.services.mapHost.getScene().markers).toMatchObject([
      { kind: "device", ...POINT },
    ]);
  });

  it("shows an error when the position is outside the map", async () => {
    const position = { lat: 48.85, lng: 2.35, accuracyM: 10 };
    testEnvironment.services.location.getCurrentPosition.mockResolvedValue({
      status: "located",
      position,
    });
    await renderMap();

    await pressButton("My location");

    expect(await screen.findByText("Your location is outside the map.")).toBeOnTheScreen();
  });
});
