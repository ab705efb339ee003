import type { Context, DatabaseContext } from "../../../dependencies.ts";
import { isInsideKorea } from "../../../domain/geography.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { getEntranceRow, replaceNonce, saveEntrancePosition } from "./queries.ts";
import type { Entrance, Point } from "./schemas.ts";
import { signEntranceCode } from "./signature.ts";

export async function getEntrance(
  context: Pick<Context, "db" | "settings">,
  academyId: string,
): Promise<Entrance> {
  const { nonce, issuedAt, ...positions } = await getEntranceRow(context.db, academyId);
  if (nonce === null || issuedAt === null) return { ...positions, code: null };
  const signature = signEntranceCode(context, { academyId, nonce });
  return { ...positions, code: { signature, issuedAt } };
}

export async function setEntrance(
  { db, clock }: DatabaseContext,
  academyId: string,
  { lat, lng }: Point,
): Promise<void> {
  if (!isInsideKorea({ lat, lng })) {
    throw new ApiError("entranceOutsideKorea", `lat ${lat}, lng ${lng} is outside Korea`);
  }
  await saveEntrancePosition(db, academyId, { lat, lng }, clock.now());
  await refreshSearchIndex(db, [academyId]);
}

export async function reissueEntranceCode({ db, clock }: Context, academyId: string) {
  if (await replaceNonce(db, academyId, clock.now())) return;
  throw new ApiError("notFound", `academyId ${academyId} has no entrance code`);
}
