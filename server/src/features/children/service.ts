import type { Context } from "../../dependencies.ts";
import { ApiError } from "../../errors/ApiError.ts";
import type { Session } from "../sessions/queries.ts";
import { deleteChild, findChildForUpdate, insertChild } from "./queries.ts";
import type { NewChild } from "./schemas.ts";

export const MAX_CHILD_COUNT = 12;

export async function addChild({ db, clock }: Context, parent: Session, child: NewChild) {
  if (parent.childIds.length >= MAX_CHILD_COUNT) {
    throw new ApiError("tooManyChildren", `a guardian can have ${MAX_CHILD_COUNT} children`);
  }
  const isInserted = await insertChild(db, parent.userId, child, clock.now());
  if (!isInserted) throw new ApiError("familyRecordExists", `child id ${child.id} is taken`);
}

export async function lockChild({ db }: Context, childId: string) {
  const child = await findChildForUpdate(db, childId);
  if (!child) throw new ApiError("notFound", `childId ${childId} does not exist`);
  return child;
}

export async function removeChild(context: Context, userId: string, childId: string) {
  const { parentId } = await lockChild(context, childId);
  if (parentId !== userId) {
    throw new ApiError("primaryGuardianRequired", `user is not parentId of childId ${childId}`);
  }
  await deleteChild(context.db, childId);
}
