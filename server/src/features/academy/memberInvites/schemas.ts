import { z } from "zod";
import { academyParamsSchema, idSchema } from "../../../domain/fields.ts";
import { classNameSchema, staffRoleSchema } from "../members/schemas.ts";

export const inviteParamsSchema = academyParamsSchema.extend({ inviteId: idSchema });

export const memberInvitePreviewSchema = z
  .object({
    academyName: z.string(),
    academyAddress: z.string(),
    name: z.string().describe("What the academy will call the member."),
    role: staffRoleSchema,
    classes: z.array(classNameSchema),
  })
  .meta({ id: "MemberInvitePreview" });
export type MemberInvitePreview = z.output<typeof memberInvitePreviewSchema>;
