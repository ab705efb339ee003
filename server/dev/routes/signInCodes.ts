import type { Router } from "express";
import { requestCodeSchema } from "../../src/features/identity/signIn/schemas.ts";
import type { StandIns } from "../createStandIns.ts";

export function addSignInCodeRoutes(router: Router, { mailer }: StandIns): void {
  router.get("/sign-in-code", (request, response) => {
    const { email } = requestCodeSchema.parse(request.query);
    response.json({ code: mailer.findLastSignInCode(email) });
  });
}
