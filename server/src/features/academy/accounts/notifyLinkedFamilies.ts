import type { DatabaseContext } from "../../../dependencies.ts";
import {
  notifyAccessChanges,
  type AccessMessage,
} from "../../family/accessChanges/notifyAccessChanges.ts";
import { listLinkedChildren } from "./queries.ts";

/** Sends `message` to the guardians and the phone of every child that is linked to the account. */
export async function notifyLinkedFamilies(
  context: DatabaseContext,
  accountId: string,
  message: AccessMessage,
): Promise<void> {
  const children = await listLinkedChildren(context.db, accountId);
  await notifyAccessChanges(
    context,
    children.map(({ childId }) => ({ childId, guardianMessage: message, studentMessage: message })),
  );
}
