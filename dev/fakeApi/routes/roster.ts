import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

const NEW_ENTRY_FIELDS = {
  school: null,
  birthDate: null,
  contacts: [],
  note: null,
  needsGradeConfirmation: false,
  statusChanges: [],
  upcomingClassChanges: [],
};

export function createRosterRoutes() {
  const classes: Schemas["RosterClass"][] = [];
  const entries: Schemas["RosterEntry"][] = [];
  const links: Schemas["RosterLink"][] = [];

  const handlers: FakeHandlers = {
    getRoster: () => ({ classes, entries }),
    getRosterEntry: ({ path }) => ({
      family: null,
      attendanceNumber: 2741,
      inviteExpiresAt: null,
      hasPayments: false,
      invoices: entries.find(({ id }) => id === path.rosterEntryId)?.invoices ?? [],
    }),
    addRosterEntries({ body }) {
      for (const entry of body.entries) {
        entries.push({
          ...NEW_ENTRY_FIELDS,
          ...entry,
          isLinked: false,
          lastReminderAt: null,
          invoices: [],
        });
      }
    },
    listRosterLinks: () => ({ items: links }),
  };
  return { classes, entries, links, handlers };
}
