import { randomUUID } from "node:crypto";
import { createRosterEntry } from "../../../dev/factories/roster.ts";
import { issueRosterInvite } from "../../../src/features/academy/rosterLinks/service.ts";
import type { TestApi } from "../../testApi.ts";
import { PARENTS, type AuthorizationCases, type Scenario } from "../scenario.ts";

const ENTRY_BODY = {
  name: "이서연",
  grade: null,
  status: "active",
  enrolledOn: "2027-01-04",
  paymentDay: 10,
  amountKRW: null,
  classIds: [],
};

async function createUnlinkedRequest({ academy }: Scenario, api: TestApi) {
  const { id: rosterEntryId } = await createRosterEntry(api, academy.id);
  const { code } = await issueRosterInvite(api, { academyId: academy.id, rosterEntryId });
  return { params: { rosterEntryId }, body: { code } };
}

function createLinkedRequest(createBody?: (rosterEntryId: string) => object) {
  return async ({ academy, child }: Scenario, api: TestApi) => {
    const { id: rosterEntryId } = await createRosterEntry(api, academy.id, { childId: child.id });
    return { params: { rosterEntryId }, body: createBody?.(rosterEntryId) };
  };
}

const createReminderRequest = createLinkedRequest((id) => ({ rosterEntryIds: [id] }));

export default {
  getRoster: { allowed: ["director"] },
  addRosterEntries: {
    allowed: ["director"],
    createRequest: () => ({ body: { entries: [{ ...ENTRY_BODY, id: randomUUID() }] } }),
  },
  getRosterEntry: { allowed: ["director"], createRequest: createLinkedRequest() },
  updateRosterEntry: {
    allowed: ["director"],
    createRequest: createLinkedRequest(() => ENTRY_BODY),
  },
  deleteRosterEntry: { allowed: ["director"], createRequest: createLinkedRequest() },
  issueRosterInvite: { allowed: ["director"], createRequest: createUnlinkedRequest },
  revokeRosterInvite: { allowed: ["director"], createRequest: createUnlinkedRequest },
  unlinkRosterEntry: { allowed: ["director"], createRequest: createLinkedRequest() },
  previewRosterInvite: { allowed: PARENTS, createRequest: createUnlinkedRequest },
  acceptRosterInvite: { allowed: ["parent"], createRequest: createUnlinkedRequest },
  listRosterLinks: { allowed: PARENTS },
  deleteRosterLink: { allowed: ["parent"], createRequest: createLinkedRequest() },
  setInvoiceStatus: {
    allowed: ["director"],
    createRequest: createLinkedRequest((rosterEntryId) => ({
      invoices: [{ rosterEntryId, month: "2027-01" }],
      status: "paid",
    })),
  },
  previewPaymentReminders: { allowed: ["director"], createRequest: createReminderRequest },
  sendPaymentReminders: { allowed: ["director"], createRequest: createReminderRequest },
} satisfies AuthorizationCases;
