import { z } from "zod";
import { createTextSchema } from "../../../domain/fields.ts";

export const noteBodySchema = z.object({
  text: createTextSchema(1000, 0).describe("Empty text deletes the note."),
});

export const academyNoteSchema = z
  .object({ academyId: z.uuid(), academyName: z.string(), text: z.string() })
  .meta({ id: "AcademyNote" });
export type AcademyNote = z.output<typeof academyNoteSchema>;
