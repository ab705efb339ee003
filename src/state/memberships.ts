import * as v from "valibot";
import type { Schemas } from "../api/types";
import { OWNER_PERMISSIONS } from "../constants/academyPermissions";
import { createPersistedStore } from "./createPersistedStore";

type Membership = Schemas["Membership"];

interface MembershipState {
  userId: string | null;
  memberships: Membership[];
  selectedAcademyId: string | null;
}

const INITIAL_STATE: MembershipState = { userId: null, memberships: [], selectedAcademyId: null };

const version1Schema = v.object({
  userId: v.string(),
  academy: v.object({ id: v.string(), name: v.string() }),
});

/** Version 1 stored the one academy that the user owned. */
function migrateVersion1(storedState: unknown): MembershipState {
  if (!v.is(version1Schema, storedState)) return INITIAL_STATE;
  const { userId, academy } = storedState;
  return {
    userId,
    memberships: [{ academy, role: "owner", permissions: OWNER_PERMISSIONS, classes: [] }],
    selectedAcademyId: academy.id,
  };
}

/** A member's requests all need the academy's id. Unlike a cached response, it is never evicted. */
const useStore = createPersistedStore<MembershipState>(
  { name: "ownedAcademy", version: 2, migrate: migrateVersion1 },
  INITIAL_STATE,
);

/** Returns the memberships that the server last reported for `userId`. */
export function getStoredMemberships(userId: string | null): Membership[] {
  const state = useStore.getState();
  return state.userId === userId ? state.memberships : [];
}

export function setStoredMemberships(userId: string | null, memberships: Membership[]): void {
  useStore.setState({ userId, memberships });
}

export function clearStoredMemberships(userId: string): void {
  if (useStore.getState().userId === userId) useStore.setState(INITIAL_STATE);
}

export function selectAcademy(academyId: string): void {
  useStore.setState({ selectedAcademyId: academyId });
}

/** Returns the selected one of `memberships`, or else the first. */
export function useSelectedMembership(memberships: Membership[] = []): Membership | undefined {
  const selectedAcademyId = useStore((state) => state.selectedAcademyId);
  return memberships.find(({ academy }) => academy.id === selectedAcademyId) ?? memberships[0];
}
