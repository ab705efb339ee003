import type { Context, DatabaseContext } from "../../../dependencies.ts";
import { getGradeOnDate } from "../../../domain/schoolGrade.ts";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { KeyContext } from "../../../keyedHash.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { removeDeletedGuardian } from "../../family/linking/guardianService.ts";
import { endOwnPairing } from "../../family/linking/unpairingService.ts";
import { insertDeletedAccountTokens } from "../../identity/sessions/queries.ts";
import { closeAcademyAccount } from "../../academy/closing/service.ts";
import { removeAcademyMember } from "../../academy/members/service.ts";
import { refreshPostCounts } from "../../academy/postCounts/queries.ts";
import { unlinkFromAllRosters } from "../../academy/rosterLinks/unlinkService.ts";
import { deletePostsByAuthor } from "../../community/posts/queries.ts";
import { retainReviewMailboxes } from "../../community/reviews/mailboxQueries.ts";
import { getMailboxHashExpiry, getMailboxUser } from "../../identity/suspensions/mailbox.ts";
import { retainSuspension } from "../../identity/suspensions/queries.ts";
import { findChildForUpdate, listOtherGuardians } from "../../family/children/queries.ts";
import { assertKnownNeighborhood } from "../../directory/regions/service.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import {
  deleteUser,
  getUserLinks,
  lockLinkedChild,
  lockMemberAccounts,
} from "./deletionQueries.ts";
import { hasLinkedRecords, lockUser } from "../../identity/users/queries.ts";
import { getStoredProfile, updateUser } from "./queries.ts";
import type { DeletionQuery, Profile, ProfileChanges } from "./schemas.ts";

export async function getProfile({ db, clock }: Context, userId: string): Promise<Profile> {
  const { termsVersion, ...profile } = await getStoredProfile(db, userId);
  const today = formatSeoulDate(clock.now());
  const children = profile.children.map(({ schoolYear, ...child }) => ({
    ...child,
    grade: getGradeOnDate(child.grade, schoolYear, today).grade,
  }));
  // A student without a mail address uses the app under a guardian's consent.
  const needsAcceptance = profile.email !== null && termsVersion !== TERMS_VERSION;
  return { ...profile, children, pendingTermsVersion: needsAcceptance ? TERMS_VERSION : null };
}

export async function updateProfile({ db }: Context, userId: string, changes: ProfileChanges) {
  const { role, neighborhood } = changes;
  const user = await lockUser(db, userId);
  if (!user) throw new ApiError("unauthenticated", `userId ${userId} was deleted`);
  // An adult's two roles are modes, which switch freely.
  const changesAgeGroup = role && role !== user.role && [role, user.role].includes("student");
  if (changesAgeGroup && (await hasLinkedRecords(db, userId))) {
    throw new ApiError("roleInUse", `role ${user.role} has linked records`);
  }
  if (neighborhood) await assertKnownNeighborhood(db, neighborhood);
  await updateUser(db, userId, changes);
}

/** Closes the accounts that the user owns, and returns the ids of their academies. */
async function endMemberships(context: DatabaseContext, userId: string): Promise<string[]> {
  // A transfer can change the user's role until the accounts are locked.
  await lockMemberAccounts(context.db, userId);
  const { memberships } = await getUserLinks(context.db, userId);
  for (const member of memberships) {
    if (member.role === "owner") await closeAcademyAccount(context, member, member.accountId);
    else await removeAcademyMember(context, member, member);
  }
  return memberships.filter(({ role }) => role === "owner").map(({ academyId }) => academyId);
}

/** A new account at the same address must not escape a suspension or repeat a review. */
async function retainMailboxHash(
  context: DatabaseContext & KeyContext,
  userId: string,
): Promise<void> {
  const user = await getMailboxUser(context, userId);
  const expiresAt = getMailboxHashExpiry(context.clock.now());
  await retainSuspension(context.db, user, expiresAt);
  await retainReviewMailboxes(context.db, user, expiresAt);
}

/**
 * Foreign keys delete or detach the user's records. Only a rule that a foreign key cannot express
 * needs a step here.
 */
export async function deleteAccount(
  context: DatabaseContext & KeyContext,
  userId: string,
  { posts }: DeletionQuery,
) {
  const { db } = context;
  await lockLinkedChild(db, userId);
  await lockUser(db, userId);
  await insertDeletedAccountTokens(db, userId);
  const { childIds, linkedChildId } = await getUserLinks(db, userId);

  // A fixed lock order prevents a deadlock between two guardians who both delete their accounts.
  for (const childId of childIds.toSorted()) {
    await findChildForUpdate(db, childId);
    const isLastGuardian = (await listOtherGuardians(db, childId, userId)).length === 0;
    if (isLastGuardian) await unlinkFromAllRosters(context, { userId }, childId);
    await removeDeletedGuardian(context, childId, userId);
  }
  if (linkedChildId) await endOwnPairing(context, linkedChildId, userId);

  const closedAcademyIds = await endMemberships(context, userId);
  const postedAcademyIds = posts === "delete" ? await deletePostsByAuthor(db, userId) : [];
  await retainMailboxHash(context, userId);
  await deleteUser(db, userId);
  await refreshPostCounts(db, [...new Set(postedAcademyIds)]);
  await refreshSearchIndex(db, closedAcademyIds);
}
