import { addDays } from "date-fns/addDays";
import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

export function createRosterInviteRoutes() {
  const invites: Schemas["IssuedRosterInvite"][] = [];

  const handlers: FakeHandlers = {
    listRosterInvites: () => ({ items: invites }),
    issueRosterInvites({ body }) {
      const items = body.rosterEntryIds.map((rosterEntryId, index) => ({
        rosterEntryId,
        code: `ABCDE-${10_000 + invites.length + index}`,
        attendanceNumber: 2741 + index,
        expiresAt: addDays(new Date(), 14).toISOString(),
      }));
      invites.push(...items);
      return { items };
    },
  };
  return { invites, handlers };
}
