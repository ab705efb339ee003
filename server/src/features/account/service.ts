import type { Context } from "../../dependencies.ts";
import { ApiError } from "../../errors/ApiError.ts";
import { findChildForUpdate } from "../children/queries.ts";
import { revokeGuardianAccess } from "../linking/guardianService.ts";
import { endOwnPairing } from "../linking/pairingService.ts";
import { resetListing } from "../listing/resetListing.ts";
import { refreshPostCounts } from "../posts/countQueries.ts";
import { deletePostsByAuthor, detachOwnerReplies } from "../posts/queries.ts";
import { assertKnownNeighborhood } from "../regions/service.ts";
import type { Session } from "../sessions/queries.ts";
import { deleteUser, transferPrimaryGuardian } from "./deletionQueries.ts";
import { hasLinkedRecords, lockUser, updateUser } from "./queries.ts";
import type { DeletionQuery, ProfileChanges } from "./schemas.ts";

export async function updateProfile({ db }: Context, user: Session, changes: ProfileChanges) {
  const { role = user.role, neighborhood } = changes;
  await lockUser(db, user.userId);
  if (role !== user.role && (await hasLinkedRecords(db, user.userId))) {
    throw new ApiError("roleInUse", `role ${user.role} has linked records`);
  }
  if (neighborhood) await assertKnownNeighborhood(db, neighborhood);
  await updateUser(db, user.userId, changes);
}

/**
 * Foreign keys delete or detach the user's records. Only a rule that a foreign key cannot express
 * needs a step here.
 */
export async function deleteAccount(context: Context, user: Session, { posts }: DeletionQuery) {
  const { db } = context;
  // A fixed lock order prevents a deadlock between two guardians who both delete their accounts.
  for (const childId of user.childIds.toSorted()) {
    await findChildForUpdate(db, childId);
    await transferPrimaryGuardian(db, childId, user.userId);
    await revokeGuardianAccess(context, childId, user.userId);
  }
  if (user.linkedChildId) await endOwnPairing(context, user.linkedChildId);

  const changedAcademyIds = posts === "delete" ? await deletePostsByAuthor(db, user.userId) : [];
  if (user.ownedAcademyId) await detachOwnerReplies(db, user.ownedAcademyId);
  await deleteUser(db, user.userId);

  if (user.ownedAcademyId) {
    await resetListing(context, user.ownedAcademyId);
    changedAcademyIds.push(user.ownedAcademyId);
  }
  // This also refreshes the search index, which a reset listing needs.
  await refreshPostCounts(db, [...new Set(changedAcademyIds)]);
}
