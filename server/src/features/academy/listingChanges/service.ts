import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { lockOpenAccount } from "../accounts/service.ts";
import { formatListingAddress, normalizeAddress } from "./listingAddress.ts";
import { getListingIdentity, replaceChangeRequest } from "./queries.ts";
import type { ListingChanges } from "./schemas.ts";

/** Sends the new values to the operator. The current name is not a request. */
export async function requestListingChanges(
  { db, clock }: DatabaseContext,
  { accountId, academyId }: AcademyMember,
  { name, address }: ListingChanges,
): Promise<void> {
  await lockOpenAccount(db, accountId);
  const listing = await getListingIdentity(db, academyId);
  const now = clock.now();

  if (name !== undefined && name !== listing.name) {
    await replaceChangeRequest(
      db,
      accountId,
      { field: "name", value: name, neighborhood: null },
      now,
    );
  }
  if (address) {
    const { sido, sigungu, dong } = address;
    const value = formatListingAddress(await normalizeAddress(db, listing.type, address));
    const neighborhood = { sido, sigungu, dong };
    await replaceChangeRequest(db, accountId, { field: "address", value, neighborhood }, now);
  }
}
