import { randomUUID } from "node:crypto";
import { createRosterEntry } from "../../../dev/factories/roster.ts";
import { issueRosterInvite } from "../../../src/features/academy/rosterLinks/service.ts";
import type { TestApi } from "../../testApi.ts";
import {
  ADULTS,
  CLASS_MEMBERS,
  MANAGERS,
  MEMBERS,
  type AuthorizationCases,
  type Scenario,
} from "../scenario.ts";

const ENTRY_BODY = {
  name: "이서연",
  grade: null,
  status: "active",
  enrolledOn: "2027-01-04",
  paymentDay: 10,
  amountKRW: null,
  classIds: [],
};

async function createUnlinkedRequest({ academy, owner }: Scenario, api: TestApi) {
  const { id: rosterEntryId } = await createRosterEntry(api, academy.id);
  const { code } = await issueRosterInvite(api, { ...owner, rosterEntryId });
  return { params: { rosterEntryId }, body: { code } };
}

function createLinkedRequest(createBody?: (rosterEntryId: string) => object) {
  return async ({ academy, child }: Scenario, api: TestApi) => {
    const { id: rosterEntryId } = await createRosterEntry(api, academy.id, { childId: child.id });
    return { params: { rosterEntryId }, body: createBody?.(rosterEntryId) };
  };
}

export default {
  getRoster: { allowed: MEMBERS },
  addRosterEntries: {
    allowed: MANAGERS,
    createRequest: () => ({ body: { entries: [{ ...ENTRY_BODY, id: randomUUID() }] } }),
  },
  getRosterEntry: { allowed: CLASS_MEMBERS, createRequest: createLinkedRequest() },
  updateRosterEntry: {
    allowed: MANAGERS,
    createRequest: createLinkedRequest(() => ENTRY_BODY),
  },
  changeRosterStatus: {
    allowed: MANAGERS,
    createRequest: createLinkedRequest(() => ({ status: "paused", fromDate: "2027-02-01" })),
  },
  changeRosterClasses: {
    allowed: MANAGERS,
    createRequest: createLinkedRequest((id) => ({
      rosterEntryIds: [id],
      fromDate: "2027-02-01",
      addedClassIds: [],
      removedClassIds: [],
    })),
  },
  deleteRosterEntry: { allowed: MANAGERS, createRequest: createLinkedRequest() },
  reissueAttendanceNumber: { allowed: MANAGERS, createRequest: createLinkedRequest() },
  listRosterInvites: { allowed: MANAGERS },
  issueRosterInvites: {
    allowed: MANAGERS,
    createRequest: createLinkedRequest((id) => ({ rosterEntryIds: [id] })),
  },
  issueRosterInvite: { allowed: MANAGERS, createRequest: createUnlinkedRequest },
  revokeRosterInvite: { allowed: MANAGERS, createRequest: createUnlinkedRequest },
  unlinkRosterEntry: { allowed: MANAGERS, createRequest: createLinkedRequest() },
  previewRosterInvite: { allowed: ADULTS, createRequest: createUnlinkedRequest },
  acceptRosterInvite: { allowed: ["parent"], createRequest: createUnlinkedRequest },
  listRosterLinks: { allowed: ADULTS },
  deleteRosterLink: { allowed: ["parent"], createRequest: createLinkedRequest() },
} satisfies AuthorizationCases;
