import type { Router } from "express";
import { z } from "zod";
import type { Context } from "../../src/dependencies.ts";
import { roleSchema } from "../../src/domain/enums.ts";
import { createSession } from "../../src/features/identity/sessions/service.ts";
import { createAcademyOwner } from "../factories/academyOwners.ts";
import { createFamily } from "../factories/families.ts";
import { createUser } from "../factories/users.ts";
import { SAMPLE_USERS } from "../sampleData/accounts.ts";
import { SAMPLE_STAFF } from "../sampleData/members.ts";
import { academyBodySchema } from "./schemas.ts";

const SAMPLE_LOGINS = { ...SAMPLE_USERS, ...SAMPLE_STAFF };

const loginBodySchema = z.object({
  role: z.enum([...roleSchema.options, "manager", "instructor"]),
});
const sessionBodySchema = z.object({ userId: z.uuid() });
const userBodySchema = z.object({ role: roleSchema, displayName: z.string().optional() });

export function addTestLoginRoutes(router: Router, context: Context): void {
  router.post("/sample-sessions", async (request, response) => {
    const user = SAMPLE_LOGINS[loginBodySchema.parse(request.body).role];
    response.json({ ...user, token: await createSession(context, user.id) });
  });

  router.post("/sessions", async (request, response) => {
    const { userId } = sessionBodySchema.parse(request.body);
    response.json({ token: await createSession(context, userId) });
  });

  router.post("/users", async (request, response) => {
    response.json(await createUser(context, userBodySchema.parse(request.body)));
  });

  router.post("/families", async (_request, response) => {
    response.json(await createFamily(context));
  });

  router.post("/academy-owners", async (request, response) => {
    response.json(await createAcademyOwner(context, academyBodySchema.parse(request.body)));
  });
}
