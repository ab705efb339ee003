import { addGuardian, createChild } from "../../../dev/factories/families.ts";
import { createUser } from "../../../dev/factories/users.ts";
import type { LinkCodeKind } from "../../../src/features/family/linking/linkCodeQueries.ts";
import { issueLinkCode } from "../../../src/features/family/linking/linkCodeService.ts";
import { findSession } from "../../../src/features/identity/sessions/service.ts";
import type { TestApi } from "../../testApi.ts";
import { ADULTS, EVERYONE, STUDENTS, type AuthorizationCases } from "../scenario.ts";

/** A request with a code from a third household. */
async function createCodeRequest(api: TestApi, kind: LinkCodeKind) {
  const issuer = await createUser(api);
  const child = await createChild(api, issuer.id);
  const { code } = await issueLinkCode(api, { kind, childId: child.id, issuedByUserId: issuer.id });
  return { body: { code } };
}

export default {
  getChildLinks: { allowed: ["parent"] },
  issuePairingCode: { allowed: ["parent"] },
  requestConsentCode: { allowed: ["parent"] },
  confirmGuardianConsent: {
    allowed: ["parent"],
    createRequest: () => ({ body: { code: "123456" } }),
  },
  signInWithPairingCode: {
    allowed: EVERYONE,
    createRequest: (_scenario, api) => createCodeRequest(api, "pairing"),
  },
  pairStudent: {
    allowed: STUDENTS,
    async createRequest(_scenario, api) {
      await api.db.query("UPDATE users SET email = id || '@example.com' WHERE email IS NULL");
      await api.db.query("UPDATE children SET linked_student_user_id = NULL");
      return createCodeRequest(api, "pairing");
    },
  },
  endOwnPairing: { allowed: STUDENTS },
  unpairStudent: { allowed: ["parent"] },
  revokeStudentSession: {
    allowed: ["parent"],
    async createRequest({ student }, api) {
      const session = await findSession(api, student.token);
      return { params: { sessionId: String(session?.sessionId) } };
    },
  },
  issueGuardianInvite: { allowed: ["parent"] },
  revokeGuardianInvite: { allowed: ["parent"] },
  acceptGuardianInvite: {
    allowed: ADULTS,
    createRequest: (_scenario, api) => createCodeRequest(api, "guardianInvite"),
  },
  removeGuardian: {
    allowed: ["parent"],
    async createRequest({ child }, api) {
      const guardian = await createUser(api);
      await addGuardian(api, child.id, guardian.id);
      return { params: { guardianId: guardian.id } };
    },
  },
} satisfies AuthorizationCases;
