import { EVERYONE, type AuthorizationCases } from "../scenario.ts";

export default {
  listRegions: { allowed: EVERYONE },
  searchAcademies: { allowed: EVERYONE },
  listSearchSuggestions: {
    allowed: EVERYONE,
    createRequest: () => ({ query: { searchText: "수학" } }),
  },
  listBuildingAcademies: { allowed: EVERYONE },
  getAcademy: { allowed: EVERYONE },
  listMarkers: {
    allowed: EVERYONE,
    createRequest: () => ({ query: { south: 33, west: 124, north: 39, east: 132 } }),
  },
  getEnclosingRegion: {
    allowed: EVERYONE,
    createRequest: () => ({ query: { south: 33, west: 124, north: 39, east: 132 } }),
  },
} satisfies AuthorizationCases;
