import type { Schemas } from "../../../src/api/types";
import { calculateCourseTotal } from "../../../src/utils/listing/courseDraft";
import type { FakeHandlers } from "../types";

export const OWNED_ACADEMY = { id: "00000000-0000-4000-8000-000000000001", name: "한걸음수학학원" };

export function createDirectorRoutes() {
  const ownership: Schemas["Ownership"] = { academy: OWNED_ACADEMY, verification: null };
  const listing: Schemas["Listing"] = {
    name: OWNED_ACADEMY.name,
    address: "서울특별시 강남구 삼성로 100",
    introduction: null,
    phone: null,
    subjects: ["math"],
    grades: [],
    capacity: null,
    courses: [],
    courseSource: null,
    instructors: [],
    classes: [],
    favoriteCount: 0,
  };

  const handlers: FakeHandlers = {
    getOwnership: () => ownership,
    getListing: () => listing,
    saveCourses({ body }) {
      const replacedIds = [...body.deletedCourseIds, ...body.courses.map(({ id }) => id)];
      const savedCourses = body.courses.map((course) => ({
        ...course,
        areMinutesEstimated: false,
        monthlyTotalKRW: calculateCourseTotal(course),
      }));
      listing.courses = [
        ...listing.courses.filter(({ id }) => !replacedIds.includes(id)),
        ...savedCourses,
      ];
    },
    saveClass({ path, body }) {
      const otherClasses = listing.classes.filter(({ id }) => id !== path.classId);
      listing.classes = [...otherClasses, { id: path.classId, ...body }];
    },
    deleteClass({ path }) {
      listing.classes = listing.classes.filter(({ id }) => id !== path.classId);
    },
  };
  return { ownership, listing, handlers };
}
