import { z } from "zod";
import { idSchema } from "../../../domain/fields.ts";
import { MAX_ROSTER_SIZE } from "../rosterEntries/limits.ts";

export const reminderSelectionSchema = z.object({
  rosterEntryIds: z.array(idSchema).min(1).max(MAX_ROSTER_SIZE),
  isChosenByName: z
    .boolean()
    .optional()
    .describe("Unless true, paused and withdrawn students are skipped."),
});
export type ReminderSelection = z.output<typeof reminderSelectionSchema>;

const skippedReminderSchema = z
  .object({
    rosterEntryId: z.uuid(),
    reason: z.enum(["nothingDue", "notActive", "notLinked", "dueBeforeLink", "remindedToday"]),
  })
  .meta({ id: "SkippedReminder" });
export type SkippedReminder = z.output<typeof skippedReminderSchema>;

export const reminderPreviewSchema = z
  .object({
    reminders: z.array(
      z.object({
        rosterEntryId: z.uuid(),
        balanceKRW: z.int().nullable(),
        title: z.string(),
        body: z.string(),
      }),
    ),
    skipped: z.array(skippedReminderSchema),
  })
  .meta({ id: "ReminderPreview" });

export const reminderResultSchema = z
  .object({ sentCount: z.int(), skipped: z.array(skippedReminderSchema) })
  .meta({ id: "ReminderResult" });
