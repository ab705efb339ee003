import type { Router } from "express";
import type { Context } from "../../src/dependencies.ts";
import { createScanningFamily, getEntranceCode, scheduleClass } from "../factories/attendance.ts";
import { SAMPLE_ACADEMY_ID } from "../sampleData/directory.ts";
import { academyBodySchema } from "./schemas.ts";

export function addAttendanceRoutes(router: Router, context: Context): void {
  router.get("/sample-entrance-code", async (_request, response) => {
    response.json(await getEntranceCode(context, SAMPLE_ACADEMY_ID));
  });

  // The student has a class on every weekday, so that a test can run on any day.
  router.post("/scanning-families", async (request, response) => {
    const academy = academyBodySchema.parse(request.body);
    const family = await createScanningFamily(context, { academy });
    await scheduleClass(context, family.entryKey, { weekdays: [0, 1, 2, 3, 4, 5, 6] });
    response.json(family);
  });
}
