import { createAlarm } from "../../../dev/factories/alarms.ts";
import { createLocationShare, SHARED_POSITION } from "../../../dev/factories/locationShares.ts";
import type { TestApi } from "../../testApi.ts";
import { ADULTS, STUDENTS, type AuthorizationCases, type Scenario } from "../scenario.ts";

async function createShareRequest({ student, otherStudent }: Scenario, api: TestApi) {
  await createLocationShare(api, otherStudent);
  const share = await createLocationShare(api, student);
  return { params: { shareId: share.id } };
}

async function createAlarmRequest({ child }: Scenario, api: TestApi) {
  return { params: await createAlarm(api, child.id) };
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
  pauseLocationShare: { allowed: STUDENTS, createRequest: createShareRequest },
  sendAlarmAlert: {
    allowed: STUDENTS,
    createRequest: () => ({ body: { hasLocationAccess: true } }),
  },
  getAlarmReceipt: { allowed: ["student"], createRequest: createAlarmRequest },
  stopAlarm: {
    allowed: ["student"],
    createRequest: async (scenario, api) => ({
      ...(await createAlarmRequest(scenario, api)),
      body: { isSafe: true },
    }),
  },
  getChildAlarm: { allowed: ["parent"], createRequest: createAlarmRequest },
  markAlarmOpened: { allowed: ["parent"], createRequest: createAlarmRequest },
  listChildSafetyStatuses: { allowed: ADULTS },
  getChildLocation: { allowed: ["parent"], createRequest: createShareRequest },
  requestLocationShare: { allowed: ["parent"] },
} satisfies AuthorizationCases;
