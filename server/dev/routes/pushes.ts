import type { Router } from "express";
import { z } from "zod";
import { idSchema } from "../../src/domain/fields.ts";
import { enqueueNotification } from "../../src/features/notifications/enqueueNotification.ts";
import { notificationKindSchema } from "../../src/features/notifications/kinds.ts";
import type { DevContext } from "../devRoutes.ts";

const RECENT_PUSH_COUNT = 10;

const notificationBodySchema = z.object({
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  academyId: idSchema.optional(),
});

export function addPushRoutes(router: Router, context: DevContext): void {
  router.get("/pushes", (_request, response) => {
    response.json(context.pushSender.sentPushes.slice(-RECENT_PUSH_COUNT).reverse());
  });

  router.get("/users/:userId/pushes", (request, response) => {
    response.json(context.pushSender.listPushes(request.params.userId));
  });

  router.post("/users/:userId/notifications", async (request, response) => {
    const { title, body, ...target } = notificationBodySchema.parse(request.body);
    await enqueueNotification(context, {
      ...target,
      recipients: [request.params.userId],
      title: { ko: title, en: title },
      body: { ko: body, en: body },
    });
    response.sendStatus(204);
  });
}
