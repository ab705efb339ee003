import type { Schemas } from "../../../src/api/types";
import { OWNER_PERMISSIONS } from "../../../src/constants/academyPermissions";
import { calculateCourseTotal } from "../../../src/utils/listing/courseDraft";
import type { FakeHandlers } from "../types";

export const OWNED_ACADEMY = { id: "00000000-0000-4000-8000-000000000001", name: "한걸음수학학원" };

export const OWNER_MEMBERSHIP: Schemas["Membership"] = {
  academy: OWNED_ACADEMY,
  role: "owner",
  permissions: OWNER_PERMISSIONS,
  classes: [],
};

export function createDirectorRoutes() {
  const membershipList: Schemas["MembershipList"] = {
    memberships: [OWNER_MEMBERSHIP],
    verification: null,
  };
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
    listMemberships: () => membershipList,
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
  return { membershipList, listing, handlers };
}
