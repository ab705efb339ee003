import { z } from "zod";
import type { LocalizedText } from "../../../../domain/enums.ts";
import { appendHonorific } from "../../../../domain/localizedText.ts";
import { assignmentSchema, describeAssignment } from "../../members/assignment.ts";
import { describeChangedValues, type ChangeDefinition } from "./ChangeDefinition.ts";

const memberChangeSchema = assignmentSchema.extend({
  previous: assignmentSchema.extend({ name: z.string() }),
});

function describeRole(details: unknown): LocalizedText {
  return describeAssignment(assignmentSchema.parse(details));
}

function describeMemberChange(details: unknown, name: string): LocalizedText {
  const { previous, ...assignment } = memberChangeSchema.parse(details);
  return describeChangedValues([
    { before: { ko: previous.name, en: previous.name }, after: { ko: name, en: name } },
    { before: describeAssignment(previous), after: describeAssignment(assignment) },
  ]);
}

export const MEMBER_DEFINITIONS = {
  memberInvited: {
    category: "members",
    createTitle: (name) => ({ ko: `${appendHonorific(name)}을 초대했어요`, en: `Invited ${name}` }),
    describeDetails: describeRole,
  },
  memberInviteRevoked: {
    category: "members",
    createTitle: (name) => ({
      ko: `${appendHonorific(name)} 초대를 취소했어요`,
      en: `Cancelled the invite for ${name}`,
    }),
    describeDetails: describeRole,
  },
  memberAdded: {
    category: "members",
    createTitle: (name) => ({ ko: `${appendHonorific(name)}이 합류했어요`, en: `${name} joined` }),
    describeDetails: describeRole,
  },
  memberChanged: {
    category: "members",
    createTitle: (name) => ({
      ko: `${appendHonorific(name)}의 정보를 바꿨어요`,
      en: `Changed ${name}'s details`,
    }),
    describeDetails: describeMemberChange,
  },
  memberRemoved: {
    category: "members",
    createTitle: (name) => ({ ko: `${appendHonorific(name)}을 내보냈어요`, en: `Removed ${name}` }),
    describeDetails: describeRole,
  },
  memberLeft: {
    category: "members",
    createTitle: (name) => ({
      ko: `${appendHonorific(name)}이 학원에서 나갔어요`,
      en: `${name} left`,
    }),
    describeDetails: describeRole,
  },
} satisfies Record<string, ChangeDefinition>;
