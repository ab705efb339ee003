import { randomUUID } from "node:crypto";
import type { StoredVerification } from "../../src/features/academy/verification/queries.ts";
import { TEST_BUSINESS_NUMBERS, TEST_REPRESENTATIVE } from "../standIns/FixedBusinessRegistry.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";

type VerificationFields = Pick<StoredVerification, "userId" | "academyId"> &
  Partial<Omit<StoredVerification, "academyName">>;

/** Creates a verified verification by default. It does not open an academy account. */
export async function createVerification(context: FactoryContext, fields: VerificationFields) {
  const verification = {
    id: randomUUID(),
    businessNo: TEST_BUSINESS_NUMBERS.matching,
    ...TEST_REPRESENTATIVE,
    status: "verified",
    checkedAt: context.clock.now(),
    createdAt: context.clock.now(),
    ...fields,
  };
  await insertRow(context.db, "verifications", verification);
  return verification;
}
