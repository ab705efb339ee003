import { callApi, type RequestOptions } from "./client";

export function getChildLinks(childId: string, options: RequestOptions) {
  return callApi("getChildLinks", { path: { childId } }, options);
}

export function requestConsentCode(childId: string) {
  return callApi("requestConsentCode", { path: { childId } });
}

export function confirmGuardianConsent({ childId, code }: { childId: string; code: string }) {
  return callApi("confirmGuardianConsent", { path: { childId }, body: { code } });
}

export function issuePairingCode(childId: string) {
  return callApi("issuePairingCode", { path: { childId } });
}

export function signInWithPairingCode(code: string) {
  return callApi("signInWithPairingCode", { body: { code } });
}

export function pairStudent(code: string) {
  return callApi("pairStudent", { body: { code } });
}

export function endOwnPairing() {
  return callApi("endOwnPairing", {});
}

export function unpairStudent(childId: string) {
  return callApi("unpairStudent", { path: { childId } });
}

export function revokeStudentSession(path: { childId: string; sessionId: string }) {
  return callApi("revokeStudentSession", { path });
}

export function issueGuardianInvite(childId: string) {
  return callApi("issueGuardianInvite", { path: { childId } });
}

export function revokeGuardianInvite(childId: string) {
  return callApi("revokeGuardianInvite", { path: { childId } });
}

export function acceptGuardianInvite(code: string) {
  return callApi("acceptGuardianInvite", { body: { code } });
}

export function removeGuardian(path: { childId: string; guardianId: string }) {
  return callApi("removeGuardian", { path });
}
