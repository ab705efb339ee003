import { randomUUID } from "node:crypto";
import type { InquiryChanges, NewInquiry } from "../../src/features/academy/inquiries/schemas.ts";
import { getAcademyOwner } from "./academyOwners.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";

type InquiryOverrides = Partial<NewInquiry> &
  InquiryChanges & { createdAt?: Date; reservedEntryId?: string };

export function buildNewInquiry(overrides: Partial<NewInquiry> = {}): NewInquiry {
  return {
    name: "하린 어머님",
    phone: "01000000351",
    childGrade: "middle2",
    message: "내신 대비반이 있는지 궁금합니다.",
    ...overrides,
  };
}

/** The academy must have an owner. */
export async function createInquiry(
  { db, clock }: FactoryContext,
  {
    academyId,
    createdAt = clock.now(),
    ...fields
  }: { academyId: string; fromUserId: string } & InquiryOverrides,
) {
  const { accountId } = await getAcademyOwner({ db, clock }, academyId);
  const inquiry = { id: randomUUID(), ...buildNewInquiry(), ...fields };
  await insertRow(db, "inquiries", { ...inquiry, accountId, createdAt, updatedAt: createdAt });
  return inquiry;
}
