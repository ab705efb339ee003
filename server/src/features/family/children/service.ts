import type { Database } from "../../../db/query.ts";
import type { Context, DatabaseContext } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { lockUser } from "../../identity/users/queries.ts";
import { describeChildDeletion } from "../accessChanges/guardianChanges.ts";
import { notifyAccessChanges } from "../accessChanges/notifyAccessChanges.ts";
import {
  countChildren,
  deleteChild,
  findChildForUpdate,
  insertChild,
  listOtherGuardians,
  renamePairedStudent,
  updateChild,
} from "./queries.ts";
import type { ChildChanges, NewChild } from "./schemas.ts";

export const MAX_CHILD_COUNT = 12;

/** Call it after the insert, in the same transaction. */
export async function enforceChildLimit(db: Database, guardianId: string): Promise<void> {
  const guardian = await lockUser(db, guardianId);
  if (!guardian || guardian.role === "student") {
    throw new ApiError("forbidden", "user was deleted or became a student during the request");
  }
  if ((await countChildren(db, guardianId)) > MAX_CHILD_COUNT) {
    throw new ApiError("tooManyChildren", `a guardian can have ${MAX_CHILD_COUNT} children`);
  }
}

export async function addChild({ db, clock }: Context, parentId: string, child: NewChild) {
  const isInserted = await insertChild(db, parentId, child, clock.now());
  if (!isInserted) throw new ApiError("familyRecordExists", `child id ${child.id} is taken`);
  await enforceChildLimit(db, parentId);
}

export async function lockChild({ db }: DatabaseContext, childId: string) {
  const child = await findChildForUpdate(db, childId);
  if (!child) throw new ApiError("notFound", `childId ${childId} does not exist`);
  return child;
}

export async function lockChildAsPrimaryGuardian(
  context: DatabaseContext,
  childId: string,
  userId: string,
) {
  const child = await lockChild(context, childId);
  if (child.parentId !== userId) {
    throw new ApiError("primaryGuardianRequired", `user is not parentId of childId ${childId}`);
  }
  return child;
}

export async function editChild(context: Context, childId: string, changes: ChildChanges) {
  const { name, studentUserId } = await lockChild(context, childId);
  await updateChild(context.db, childId, changes, context.clock.now());
  if (studentUserId && changes.name && changes.name !== name) {
    await renamePairedStudent(context.db, studentUserId, changes.name);
  }
}

export async function removeChild(context: DatabaseContext, userId: string, childId: string) {
  const child = await lockChildAsPrimaryGuardian(context, childId, userId);
  const otherGuardians = await listOtherGuardians(context.db, childId, userId);
  await deleteChild(context.db, childId);
  await notifyAccessChanges(context, [describeChildDeletion(child, otherGuardians)]);
}
