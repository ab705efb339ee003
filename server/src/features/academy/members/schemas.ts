import { z } from "zod";
import { academyPermissionSchema, academyRoleSchema } from "../../../domain/academyRoles.ts";
import { academyParamsSchema, idSchema, instantSchema } from "../../../domain/fields.ts";
import { displayNameSchema } from "../../identity/users/schemas.ts";

export const classNameSchema = z.object({ id: z.uuid(), name: z.string() });

export const membershipSchema = z
  .object({
    academy: z.object({ id: z.uuid(), name: z.string() }),
    role: academyRoleSchema,
    permissions: z.array(academyPermissionSchema),
    classes: z
      .array(classNameSchema)
      .describe("The classes that limit an instructor's permissions."),
  })
  .meta({ id: "Membership" });
export type Membership = z.output<typeof membershipSchema>;

export const staffRoleSchema = academyRoleSchema.exclude(["owner"]).meta({ id: "StaffRole" });

export const memberParamsSchema = academyParamsSchema.extend({ memberId: idSchema });

export const memberFieldsSchema = z.object({
  name: displayNameSchema,
  role: staffRoleSchema,
  classIds: z.array(idSchema).max(200).describe("Ignored unless the role is instructor."),
});
export type MemberFields = z.output<typeof memberFieldsSchema>;

const memberSchema = z
  .object({
    id: z.uuid(),
    name: z.string().describe("What the academy calls the member."),
    displayName: z.string().describe("The name that the user chose."),
    role: academyRoleSchema,
    classes: z.array(classNameSchema),
    isCurrentUser: z.boolean(),
  })
  .meta({ id: "Member" });
export type Member = z.output<typeof memberSchema>;

const memberInviteSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    role: staffRoleSchema,
    classes: z.array(classNameSchema),
    expiresAt: instantSchema,
  })
  .meta({ id: "MemberInvite" });
export type MemberInvite = z.output<typeof memberInviteSchema>;

export const memberListSchema = z
  .object({
    members: z.array(memberSchema),
    invites: z.array(memberInviteSchema).describe("Unused ones. Empty without manageMembers."),
    classes: z.array(classNameSchema).describe("The classes that an instructor can be given."),
  })
  .meta({ id: "MemberList" });
