import { randomUUID } from "node:crypto";
import { createAcademyMember, createMemberInvite } from "../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../dev/factories/academyOwners.ts";
import type { TestApi } from "../../testApi.ts";
import { ADULTS, MANAGERS, MEMBERS, type AuthorizationCases, type Scenario } from "../scenario.ts";

const MEMBER_BODY = { name: "오 선생님", role: "manager", classIds: [] };

async function createMemberRequest({ academy }: Scenario, api: TestApi) {
  const { memberId } = await createAcademyMember(api, academy.id, { role: "instructor" });
  return { params: { memberId }, body: MEMBER_BODY };
}

async function createInviteRequest({ academy }: Scenario, api: TestApi) {
  const { id: inviteId } = await createMemberInvite(api, academy.id);
  return { params: { inviteId } };
}

/** No actor is a member of the inviting academy. */
async function createCodeRequest(_scenario: Scenario, api: TestApi) {
  const { academy } = await createAcademyOwner(api);
  const { code } = await createMemberInvite(api, academy.id);
  return { body: { code } };
}

export default {
  listMembers: { allowed: MEMBERS },
  updateMember: { allowed: ["director"], createRequest: createMemberRequest },
  removeMember: { allowed: ["director"], createRequest: createMemberRequest },
  leaveAcademy: { allowed: ["manager", "instructor", "otherInstructor"] },
  issueMemberInvite: {
    allowed: ["director"],
    createRequest: () => ({ body: { ...MEMBER_BODY, id: randomUUID() } }),
  },
  replaceMemberInviteCode: { allowed: ["director"], createRequest: createInviteRequest },
  revokeMemberInvite: { allowed: ["director"], createRequest: createInviteRequest },
  previewMemberInvite: { allowed: ADULTS, createRequest: createCodeRequest },
  acceptMemberInvite: { allowed: ADULTS, createRequest: createCodeRequest },
  listChanges: { allowed: MANAGERS },
} satisfies AuthorizationCases;
