import type { Router } from "express";
import type { DevContext } from "../devRoutes.ts";

export function addPushRoutes(router: Router, context: DevContext): void {
  router.get("/users/:userId/pushes", (request, response) => {
    response.json(context.pushSender.listPushes(request.params.userId));
  });
}
