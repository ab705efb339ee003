import type { Router } from "express";
import { z } from "zod";
import type { Context } from "../../src/dependencies.ts";
import { insertOpenedHoliday } from "../../src/features/academy/classes/calendarQueries.ts";
import { formatSeoulDate, shiftDate } from "../../src/time/seoulTime.ts";
import { createScanningFamily, getEntranceCode, scheduleClass } from "../factories/attendance.ts";
import { createRosterEntry } from "../factories/roster.ts";
import { SAMPLE_ACADEMY_ID } from "../sampleData/directory.ts";
import { academyBodySchema } from "./schemas.ts";

const scanningFamilySchema = academyBodySchema.extend({
  classmateNames: z.array(z.string()).default([]),
});

export function addAttendanceRoutes(router: Router, context: Context): void {
  router.get("/sample-entrance-code", async (_request, response) => {
    response.json(await getEntranceCode(context, SAMPLE_ACADEMY_ID));
  });

  // The student has a class on every weekday, so that a test can run on any day.
  router.post("/scanning-families", async (request, response) => {
    const { classmateNames, ...academy } = scanningFamilySchema.parse(request.body);
    const family = await createScanningFamily(context, { academy });
    const { classId } = await scheduleClass(context, family.entryKey, {
      weekdays: [0, 1, 2, 3, 4, 5, 6],
    });
    for (const name of classmateNames) {
      await createRosterEntry(context, family.academy.id, { name, classIds: [classId] });
    }
    for (const dayCount of [-1, 0, 1]) {
      const date = shiftDate(formatSeoulDate(context.clock.now()), dayCount);
      await insertOpenedHoliday(context.db, family.owner.accountId, date);
    }
    response.json(family);
  });
}
