import type { Schemas } from "../../../src/api/types";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createDirectoryRoutes() {
  const academies: (Schemas["Academy"] & Schemas["AcademyCard"])[] = [];
  const buildingAcademies: Schemas["BuildingAcademy"][] = [];
  const regions: Schemas["Region"][] = [];
  const unknownCounts = { total: 0, subject: 0, grade: 0, tuition: 0, capacity: 0 };
  const filterSuggestions: Schemas["FilterSuggestion"][] = [];
  const searchNotices = { isSportsSchoolSearch: false };

  const handlers: FakeHandlers = {
    listRegions: () => ({ items: regions }),
    searchAcademies: () => ({
      items: academies,
      nextCursor: null,
      totalCount: academies.length,
      unknownCounts,
      ...searchNotices,
    }),
    listSearchSuggestions: () => ({ filters: filterSuggestions, academies, ...searchNotices }),
    listBuildingAcademies: () => ({ items: buildingAcademies }),
    getAcademy: ({ path }) => findById(academies, path.academyId),
  };
  return {
    handlers,
    academies,
    buildingAcademies,
    regions,
    unknownCounts,
    filterSuggestions,
    searchNotices,
  };
}
