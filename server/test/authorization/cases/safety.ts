import { createLocationShare, SHARED_POSITION } from "../../../dev/factories/locationShares.ts";
import type { TestApi } from "../../testApi.ts";
import { PARENTS, STUDENTS, type AuthorizationCases, type Scenario } from "../scenario.ts";

async function createShareRequest({ student, otherStudent }: Scenario, api: TestApi) {
  await createLocationShare(api, otherStudent);
  const share = await createLocationShare(api, student);
  return { params: { shareId: share.id } };
}

export default {
  getLocationSharingStatus: { allowed: STUDENTS },
  giveLocationConsent: { allowed: STUDENTS },
  withdrawLocationConsent: { allowed: STUDENTS },
  listLocationShares: { allowed: STUDENTS },
  startLocationShare: { allowed: STUDENTS, createRequest: createShareRequest },
  updateSharedPosition: {
    allowed: ["student"],
    createRequest: async (scenario, api) => ({
      ...(await createShareRequest(scenario, api)),
      body: SHARED_POSITION,
    }),
  },
  // For another student's shareId the route changes nothing; sharing.test.ts covers that.
  endLocationShare: { allowed: STUDENTS, createRequest: createShareRequest },
  sendAlarmAlert: {
    allowed: STUDENTS,
    createRequest: () => ({ body: { hasLocationAccess: true } }),
  },
  listChildSafetyStatuses: { allowed: PARENTS },
  getChildLocation: { allowed: ["parent"], createRequest: createShareRequest },
  requestLocationShare: { allowed: ["parent"] },
} satisfies AuthorizationCases;
