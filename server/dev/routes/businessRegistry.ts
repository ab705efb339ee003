import type { Router } from "express";
import { z } from "zod";
import type { DevContext } from "../devRoutes.ts";
import { createAcademy } from "../factories/academies.ts";
import {
  TEST_BUSINESS_NUMBERS,
  TEST_REPRESENTATIVE,
  TEST_TRADE_NAME,
} from "../standIns/FixedBusinessRegistry.ts";

const academyBodySchema = z.object({ name: z.string() });

export function addBusinessRegistryRoutes(router: Router, context: DevContext): void {
  router.get("/business-registry", (_request, response) => {
    response.json({
      ...TEST_REPRESENTATIVE,
      tradeName: TEST_TRADE_NAME,
      numbers: TEST_BUSINESS_NUMBERS,
      requestedNumbers: context.businessRegistry.requestedNumbers,
    });
  });

  router.post("/claimable-academies", async (request, response) => {
    const academy = await createAcademy(context, academyBodySchema.parse(request.body));
    context.businessRegistry.tradeNames.add(academy.name);
    response.json(academy);
  });
}
