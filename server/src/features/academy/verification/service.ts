import type { Database } from "../../../db/query.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { Session } from "../../identity/sessions/queries.ts";
import { consumeThrottle, type Throttle } from "../../identity/throttles/service.ts";
import { lockUser } from "../../identity/users/queries.ts";
import { normalizeAddress } from "../listingChanges/listingAddress.ts";
import { listMembershipRows } from "../members/queries.ts";
import { isValidBusinessNumber } from "./businessNumber.ts";
import { findRequestedAcademy } from "./ownershipQueries.ts";
import { deleteUnapprovedVerification, insertVerification } from "./queries.ts";
import { checkVerification } from "./registryCheck.ts";
import type { VerificationRequest } from "./schemas.ts";

/** Three registry calls must end within the app's 10-second request timeout. */
const REQUEST_CALL_TIMEOUT_MS = 2500;

// These limit guesses at another business's representative and opening date.
const USER_THROTTLE: Throttle = {
  name: "verificationByUser",
  maxUseCount: 10,
  window: { days: 1 },
};
const CLIENT_THROTTLE: Throttle = {
  name: "verificationByClient",
  maxUseCount: 60,
  window: { days: 1 },
};

async function assertAcademyOpen(db: Database, academyId: string): Promise<void> {
  const academy = await findRequestedAcademy(db, academyId);
  if (academy?.status !== "open") {
    throw new ApiError("listingNotVerifiable", `academyId ${academyId} is not an open academy`);
  }
}

/** The id changes, so a decision about the earlier verification cannot apply to this one. */
function replaceVerification(
  { pool, clock }: Context,
  userId: string,
  request: VerificationRequest,
) {
  return runInTransaction(pool, async (db) => {
    await lockUser(db, userId);
    const memberships = await listMembershipRows(db, userId);
    if (
      memberships.some(({ academy, role }) => role === "owner" && academy.id === request.academyId)
    ) {
      throw new ApiError("alreadyVerified", `user owns academyId ${request.academyId}`);
    }
    await deleteUnapprovedVerification(db, userId);
    return insertVerification(db, userId, request, clock.now());
  });
}

/** Stores the verification before the registry calls, so an outage or a crash leaves it pending. */
export async function submitVerification(
  context: Context,
  { userId }: Session,
  request: VerificationRequest,
  clientAddress: string,
): Promise<void> {
  const { db } = context;

  if (!isValidBusinessNumber(request.businessNo)) {
    throw new ApiError("invalidBusinessNumber", "businessNo has an invalid checksum");
  }
  if (request.academyId) await assertAcademyOpen(db, request.academyId);
  const newListing =
    request.newListing && (await normalizeAddress(db, request.newListing.type, request.newListing));

  await consumeThrottle(context, USER_THROTTLE, userId);
  await consumeThrottle(context, CLIENT_THROTTLE, clientAddress);

  const verification = await replaceVerification(context, userId, { ...request, newListing });
  await checkVerification(context, verification, REQUEST_CALL_TIMEOUT_MS);
}
