import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { getUser } from "../../identity/users/queries.ts";
import { consumeThrottle, type Throttle } from "../../identity/throttles/service.ts";
import { discloseChildLocation, isChildPaired } from "./guardianQueries.ts";
import { notifyShareRequested } from "./notifications.ts";

/** For each child, whichever guardian asks. */
export const SHARE_REQUEST_THROTTLE: Throttle = {
  name: "locationShareRequest",
  maxUseCount: 3,
  window: { minutes: 15 },
};

export async function getChildLocation(
  { db, clock }: Context,
  childId: string,
  guardianId: string,
) {
  const location = await discloseChildLocation(db, { childId, guardianId }, clock.now());
  if (!location) throw new ApiError("notFound", `childId ${childId} does not exist`);
  return location;
}

export async function requestShare(context: Context, childId: string, guardianId: string) {
  if (!(await isChildPaired(context.db, childId, context.clock.now()))) {
    throw new ApiError("childPhoneNotPaired", `childId ${childId} has no student session`);
  }
  await consumeThrottle(context, SHARE_REQUEST_THROTTLE, childId);
  const guardian = await getUser(context.db, guardianId);
  await runWithTransactionContext(context, (transactionContext) =>
    notifyShareRequested(transactionContext, childId, guardian),
  );
}
