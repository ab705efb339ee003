import { addDays } from "date-fns/addDays";
import type { Schemas } from "../../../src/api/types";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";
import { OWNED_ACADEMY } from "./director";

export const MEMBER_INVITE_CODE = "7KQ2M-X9RT4";

function createIssuedCode(): Schemas["IssuedCode"] {
  return { code: MEMBER_INVITE_CODE, expiresAt: addDays(new Date(), 7).toISOString() };
}

export function createMemberRoutes() {
  const members: Schemas["Member"][] = [];
  const invites: Schemas["MemberInvite"][] = [];
  const classes: Schemas["MemberList"]["classes"] = [];
  const changes: Schemas["Change"][] = [];
  const listClasses = (classIds: string[]) => classIds.map((id) => findById(classes, id));

  const handlers: FakeHandlers = {
    listMembers: () => ({ members, invites, classes }),
    updateMember({ path, body: { classIds, ...fields } }) {
      const member = Object.assign(findById(members, path.memberId), fields);
      if (classIds) member.classes = listClasses(classIds);
    },
    removeMember: ({ path }) =>
      members.splice(members.indexOf(findById(members, path.memberId)), 1),
    leaveAcademy: () => undefined,
    issueMemberInvite({ body: { classIds, ...fields } }) {
      const issuedCode = createIssuedCode();
      invites.push({ ...fields, classes: listClasses(classIds), expiresAt: issuedCode.expiresAt });
      return issuedCode;
    },
    replaceMemberInviteCode: createIssuedCode,
    revokeMemberInvite: ({ path }) =>
      invites.splice(invites.indexOf(findById(invites, path.inviteId)), 1),
    previewMemberInvite: () => ({
      academyName: OWNED_ACADEMY.name,
      academyAddress: "서울특별시 강남구 삼성로 100",
      name: "오 선생님",
      role: "instructor",
      classes,
    }),
    acceptMemberInvite: () => ({ academyId: OWNED_ACADEMY.id }),
    listChanges: () => ({ items: changes, nextCursor: null }),
  };
  return { members, invites, classes, changes, handlers };
}
