import { ATTENDANCE_NUMBER, KIOSK_NAME } from "../../../dev/factories/kiosks.ts";
import { createRosterEntry } from "../../../dev/factories/roster.ts";
import { createKiosk } from "../../../src/features/academy/kiosks/service.ts";
import type { TestApi } from "../../testApi.ts";
import type { AuthorizationCases, Scenario } from "../scenario.ts";

async function createNumberRequest({ academy }: Scenario, api: TestApi) {
  const body = { attendanceNumber: ATTENDANCE_NUMBER };
  await createRosterEntry(api, academy.id, body);
  return { body };
}

export default {
  listKiosks: { allowed: ["director"] },
  createKiosk: { allowed: ["director"], createRequest: () => ({ body: { name: KIOSK_NAME } }) },
  revokeKiosk: {
    allowed: ["director"],
    async createRequest({ owner }, api) {
      const { id } = await createKiosk(api, owner, KIOSK_NAME);
      return { params: { kioskId: id } };
    },
  },
  getKioskSession: { allowed: ["kiosk"] },
  endKioskSession: { allowed: ["kiosk"] },
  previewKioskCheckIn: { allowed: ["kiosk"], createRequest: createNumberRequest },
  recordKioskCheckIn: { allowed: ["kiosk"], createRequest: createNumberRequest },
} satisfies AuthorizationCases;
