import type { Router } from "express";
import sql from "sql-template-tag";
import { z } from "zod";
import { executeStatement } from "../../src/db/query.ts";
import type { Context } from "../../src/dependencies.ts";

const EARLIER_TERMS_VERSION = "2027-01-08";

export function addConsentRoutes(router: Router, { db }: Context): void {
  // Gives a user the acceptance and the checkbox consents that an earlier release recorded.
  router.post("/earlier-consents", async (request, response) => {
    const { userId } = z.object({ userId: z.uuid() }).parse(request.body);
    await executeStatement(
      db,
      sql`UPDATE users SET terms_version = ${EARLIER_TERMS_VERSION} WHERE id = ${userId}`,
    );
    await executeStatement(
      db,
      sql`
        UPDATE guardian_consents SET method = 'inAppCheckbox', text_version = ${EARLIER_TERMS_VERSION}
        WHERE user_id = ${userId}`,
    );
    response.status(204).end();
  });
}
