import { z } from "zod";
import { emailSchema, mailCodeSchema } from "../signIn/schemas.ts";

export const emailChangeRequestSchema = z.object({ newEmail: emailSchema });

export const emailChangeSchema = emailChangeRequestSchema.extend({
  currentEmailCode: mailCodeSchema,
  newEmailCode: mailCodeSchema,
});
export type EmailChange = z.output<typeof emailChangeSchema>;
