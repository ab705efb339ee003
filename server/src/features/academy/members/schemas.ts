import { z } from "zod";
import { academyPermissionSchema, academyRoleSchema } from "../../../domain/academyRoles.ts";

export const membershipSchema = z
  .object({
    academy: z.object({ id: z.uuid(), name: z.string() }),
    role: academyRoleSchema,
    permissions: z.array(academyPermissionSchema),
    classes: z
      .array(z.object({ id: z.uuid(), name: z.string() }))
      .describe("The classes that limit an instructor's permissions."),
  })
  .meta({ id: "Membership" });
export type Membership = z.output<typeof membershipSchema>;
