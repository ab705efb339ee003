import type { Schemas } from "../../../src/api/types";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createDirectoryRoutes() {
  const academies: (Schemas["Academy"] & Schemas["AcademyCard"])[] = [];
  const regions: Schemas["Region"][] = [];
  const unknownCounts = { total: 0, grade: 0, tuition: 0, capacity: 0 };

  const handlers: FakeHandlers = {
    listRegions: () => ({ items: regions }),
    searchAcademies: () => ({
      items: academies,
      nextCursor: null,
      totalCount: academies.length,
      unknownCounts,
    }),
    getAcademy: ({ path }) => findById(academies, path.academyId),
  };
  return { handlers, academies, regions, unknownCounts };
}
