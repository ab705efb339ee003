import type { Router } from "express";
import type { DevContext } from "../devRoutes.ts";
import {
  TEST_BUSINESS_NUMBERS,
  TEST_REPRESENTATIVE,
  TEST_TRADE_NAME,
} from "../standIns/FixedBusinessRegistry.ts";

export function addBusinessRegistryRoutes(router: Router, context: DevContext): void {
  router.get("/business-registry", (_request, response) => {
    response.json({
      ...TEST_REPRESENTATIVE,
      tradeName: TEST_TRADE_NAME,
      numbers: TEST_BUSINESS_NUMBERS,
      requestedNumbers: context.businessRegistry.requestedNumbers,
    });
  });
}
