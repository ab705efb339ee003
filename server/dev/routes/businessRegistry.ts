import type { Router } from "express";
import { z } from "zod";
import { declineListingChange } from "../../src/features/academy/listingChanges/operatorService.ts";
import {
  approveVerification,
  declineVerification,
} from "../../src/features/academy/verification/operatorService.ts";
import { listVerifications } from "../../src/features/academy/verification/queries.ts";
import { revokeOwnership } from "../../src/features/workflows/revocation/service.ts";
import type { DevContext } from "../devRoutes.ts";
import { createAcademy } from "../factories/academies.ts";
import {
  TEST_BUSINESS_NUMBERS,
  TEST_REPRESENTATIVE,
  TEST_TRADE_NAME,
} from "../standIns/FixedBusinessRegistry.ts";
import { academyBodySchema } from "./schemas.ts";

const decisionBodySchema = z.object({
  userId: z.uuid(),
  decision: z.enum(["approve", "reject", "revoke"]),
  reason: z.string().default(""),
});

const rejectionBodySchema = z.object({ requestId: z.uuid(), reason: z.string() });

/** Runs the operator's command on the verification of `userId`. */
async function decideVerification(
  context: DevContext,
  { userId, decision, reason }: z.output<typeof decisionBodySchema>,
) {
  const status = decision === "revoke" ? "verified" : "pending";
  const verification = (await listVerifications(context.db, status)).find(
    (row) => row.userId === userId,
  );
  if (!verification) throw new Error(`userId ${userId} has no ${status} verification`);

  if (decision === "approve")
    return approveVerification(context, verification.id, { isConfirmed: true });
  if (decision === "reject") return declineVerification(context, verification.id, reason);
  return revokeOwnership(context, z.uuid().parse(verification.academyId), reason);
}

export function addBusinessRegistryRoutes(router: Router, context: DevContext): void {
  router.get("/business-registry", (_request, response) => {
    response.json({
      ...TEST_REPRESENTATIVE,
      tradeName: TEST_TRADE_NAME,
      numbers: TEST_BUSINESS_NUMBERS,
      requestedNumbers: context.businessRegistry.requestedNumbers,
    });
  });

  router.post("/verifiable-academies", async (request, response) => {
    const academy = await createAcademy(context, academyBodySchema.parse(request.body));
    context.businessRegistry.tradeNames.add(academy.name);
    response.json(academy);
  });

  router.post("/listing-change-rejections", async (request, response) => {
    const { requestId, reason } = rejectionBodySchema.parse(request.body);
    await declineListingChange(context, requestId, reason);
    response.sendStatus(204);
  });

  router.post("/verification-decisions", async (request, response) => {
    await decideVerification(context, decisionBodySchema.parse(request.body));
    response.sendStatus(204);
  });
}
