import type { Database } from "../../../db/query.ts";
import type { Context, DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { isInsideKorea } from "../../../domain/geography.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { createBuildingKey, parseAddress } from "../../../importer/parsers/address.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { lockOpenAccount } from "../accounts/service.ts";
import { findBuildingPoint, findDongPoint, getListingLocation } from "./addressQueries.ts";
import { findEntranceRefusal, type AddressPosition } from "./positionRules.ts";
import { getEntranceRow, replaceNonce, saveEntrancePosition } from "./queries.ts";
import type { Entrance, Point } from "./schemas.ts";
import { signEntranceCode } from "./signature.ts";

export async function getEntrance(
  context: Pick<Context, "db" | "settings">,
  accountId: string,
): Promise<Entrance> {
  const { academyId, nonce, issuedAt, ...positions } = await getEntranceRow(context.db, accountId);
  if (nonce === null || issuedAt === null) return { ...positions, code: null };
  const signature = signEntranceCode(context, { academyId, nonce });
  return { ...positions, code: { signature, issuedAt } };
}

/** Returns the position of the listing's building, else of its dong, else only its sido. */
export async function findAddressPosition(
  db: Database,
  academyId: string,
): Promise<AddressPosition> {
  const { sido, address, position } = await getListingLocation(db, academyId);
  if (position?.precision === "building") return { ...position, precision: "building" };

  const parsedAddress = parseAddress(address);
  const buildingPoint =
    parsedAddress &&
    (await findBuildingPoint(db, parsedAddress.province.sido, createBuildingKey(parsedAddress)));
  if (buildingPoint) return { ...buildingPoint, precision: "building" };

  const dongPoint = await findDongPoint(db, academyId);
  return dongPoint ? { ...dongPoint, precision: "dong" } : { precision: "sido", sido };
}

export async function setEntrance(
  { db, clock }: DatabaseContext,
  member: AcademyMember,
  { lat, lng }: Point,
): Promise<void> {
  if (!isInsideKorea({ lat, lng })) {
    throw new ApiError("entranceOutsideKorea", `lat ${lat}, lng ${lng} is outside Korea`);
  }
  await lockOpenAccount(db, member.accountId);
  const refusal = findEntranceRefusal(
    { lat, lng },
    await findAddressPosition(db, member.academyId),
  );
  if (refusal) throw refusal;

  await saveEntrancePosition(db, member, { lat, lng }, clock.now());
  await refreshSearchIndex(db, [member.academyId]);
}

export async function reissueEntranceCode({ db, clock }: Context, accountId: string) {
  if (await replaceNonce(db, accountId, clock.now())) return;
  throw new ApiError("notFound", `accountId ${accountId} has no entrance code`);
}
