import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { removeDeletedGuardian } from "../../family/linking/guardianService.ts";
import { endOwnPairing } from "../../family/linking/unpairingService.ts";
import { insertDeletedAccountTokens } from "../../identity/sessions/queries.ts";
import { resetListing } from "../../academy/listing/resetListing.ts";
import { refreshPostCounts } from "../../community/posts/countQueries.ts";
import { deletePostsByAuthor, detachOwnerReplies } from "../../community/posts/queries.ts";
import { assertKnownNeighborhood } from "../../directory/regions/service.ts";
import { deleteUser, getUserLinks, lockLinkedChild } from "./deletionQueries.ts";
import { hasLinkedRecords, lockUser } from "../../identity/users/queries.ts";
import { updateUser } from "./queries.ts";
import type { DeletionQuery, ProfileChanges } from "./schemas.ts";

export async function updateProfile({ db }: Context, userId: string, changes: ProfileChanges) {
  const { role, neighborhood } = changes;
  const user = await lockUser(db, userId);
  if (!user) throw new ApiError("unauthenticated", `userId ${userId} was deleted`);
  if (role && role !== user.role && (await hasLinkedRecords(db, userId))) {
    throw new ApiError("roleInUse", `role ${user.role} has linked records`);
  }
  if (neighborhood) await assertKnownNeighborhood(db, neighborhood);
  await updateUser(db, userId, changes);
}

/**
 * Foreign keys delete or detach the user's records. Only a rule that a foreign key cannot express
 * needs a step here.
 */
export async function deleteAccount(context: Context, userId: string, { posts }: DeletionQuery) {
  const { db } = context;
  await lockLinkedChild(db, userId);
  await lockUser(db, userId);
  await insertDeletedAccountTokens(db, userId);
  const { childIds, linkedChildId, ownedAcademyId } = await getUserLinks(db, userId);

  // A fixed lock order prevents a deadlock between two guardians who both delete their accounts.
  for (const childId of childIds.toSorted()) {
    await removeDeletedGuardian(context, childId, userId);
  }
  if (linkedChildId) await endOwnPairing(context, linkedChildId, userId);

  const changedAcademyIds = posts === "delete" ? await deletePostsByAuthor(db, userId) : [];
  if (ownedAcademyId) await detachOwnerReplies(db, ownedAcademyId);
  await deleteUser(db, userId);

  if (ownedAcademyId) {
    await resetListing(context, ownedAcademyId);
    changedAcademyIds.push(ownedAcademyId);
  }
  // This also refreshes the search index, which a reset listing needs.
  await refreshPostCounts(db, [...new Set(changedAcademyIds)]);
}
