import type { Database } from "../../../db/query.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { DatabaseContext, OperatorContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { findOpenAccountForUpdate } from "../accounts/queries.ts";
import { getListingLocation } from "../entrance/addressQueries.ts";
import { findEntranceRefusal } from "../entrance/positionRules.ts";
import { deleteCodeWithoutEntrance } from "../entrance/queries.ts";
import { findAddressPosition } from "../entrance/service.ts";
import {
  findPendingChangeRequest,
  saveDecision,
  updateListingField,
  updatePosition,
  type ChangeRequestSummary,
} from "./queries.ts";

const TITLES = {
  approved: {
    name: { ko: "학원 이름을 바꿨어요", en: "Your new name is published" },
    address: { ko: "학원 주소를 바꿨어요", en: "Your new address is published" },
  },
  rejected: {
    name: { ko: "이름 변경이 승인되지 않았어요", en: "Your new name wasn't approved" },
    address: { ko: "주소 변경이 승인되지 않았어요", en: "Your new address wasn't approved" },
  },
};

const ENTRANCE_REMINDER = {
  ko: "학생들이 QR로 출석할 수 있도록 입구 위치를 확인해 주세요.",
  en: "Check your entrance position, so that students can scan the QR code.",
};

interface Decision {
  id: string;
  status: keyof typeof TITLES;
  operatorNote: string | null;
}

function createBody({ field, value }: ChangeRequestSummary, note: string | null): LocalizedText {
  if (note !== null) return { ko: note, en: note };
  return field === "address" ? ENTRANCE_REMINDER : { ko: value, en: value };
}

/** Stores and records the decision, and notifies the owner. */
async function settleRequest(context: DatabaseContext, decision: Decision) {
  const { db } = context;
  const { id, status, operatorNote } = decision;
  const request = await findPendingChangeRequest(db, id);
  if (request) await findOpenAccountForUpdate(db, request.academyId);
  if (!request || !(await saveDecision(db, decision))) {
    throw new OperatorError(`No pending request has the id ${id}.`);
  }

  const { accountId, academyId, academyName, field } = request;
  await recordAuditEvent(context, "operator", {
    action: status === "approved" ? "listingChangeApproved" : "listingChangeDeclined",
    accountId,
    subjectId: academyId,
    subjectName: academyName,
    // An address can be the owner's home, and an event outlives the user.
    details: { field, newName: field === "name" ? request.value : null, reason: operatorNote },
  });
  await enqueueNotification(context, {
    kind: "verificationResult",
    recipients: "members",
    accountId,
    permission: "editListing",
    academyId,
    title: TITLES[status][field],
    body: createBody(request, operatorNote),
  });
  return request;
}

/** Keeps an entrance that is near the new address. Otherwise the owner sets it again. */
async function moveListing(db: Database, request: ChangeRequestSummary, now: Date): Promise<void> {
  const { academyId } = request;
  const { position } = await getListingLocation(db, academyId);
  await updateListingField(db, request, now);

  const addressPosition = await findAddressPosition(db, academyId);
  if (position?.precision === "entrance" && !findEntranceRefusal(position, addressPosition)) {
    await updatePosition(db, academyId, position);
  } else if (addressPosition.precision === "building") {
    await updatePosition(db, academyId, { ...addressPosition, precision: "building" });
  }
  await deleteCodeWithoutEntrance(db, request.accountId);
}

export function approveListingChange({ pool, clock }: OperatorContext, id: string): Promise<void> {
  return runInTransaction(pool, async (db) => {
    const request = await settleRequest(
      { db, clock },
      { id, status: "approved", operatorNote: null },
    );
    if (request.field === "address") await moveListing(db, request, clock.now());
    else await updateListingField(db, request, clock.now());
    await refreshSearchIndex(db, [request.academyId]);
  });
}

export async function declineListingChange(
  { pool, clock }: OperatorContext,
  id: string,
  operatorNote: string,
): Promise<void> {
  await runInTransaction(pool, (db) =>
    settleRequest({ db, clock }, { id, status: "rejected", operatorNote }),
  );
}
