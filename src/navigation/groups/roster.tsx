import { Stack } from "../Stack";

export type RosterParamList = {
  Roster: { filter: "unpaid" } | undefined;
  RosterEntry: { rosterEntryId: string };
};

export const rosterScreens = <Stack.Group>{null}</Stack.Group>;
