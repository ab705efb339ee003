import { addMinutes } from "date-fns/addMinutes";
import type { ResponseBody, Schemas } from "../../../src/api/types";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createAccountRoutes() {
  const profile: Schemas["Profile"] = {
    id: "00000000-0000-4000-8000-000000000101",
    role: "parent",
    displayName: "Haneul",
    email: "mom@example.com",
    phone: null,
    language: "en",
    neighborhood: null,
    pendingTermsVersion: null,
    children: [],
    guardians: [],
  };
  const childLinks: Schemas["ChildLinks"] = {
    guardians: [],
    student: null,
    hasConfirmedConsent: true,
    inviteExpiresAt: null,
  };
  const comparison: ResponseBody<"getComparison"> = { entries: [] };

  const handlers: FakeHandlers = {
    requestSignInCode: () => undefined,
    verifySignInCode: () => ({
      token: "token",
      userId: profile.id,
      role: profile.role,
      memberships: [],
    }),
    requestEmailChangeCodes: () => undefined,
    changeEmail({ body }) {
      profile.email = body.newEmail;
    },
    signOut: () => undefined,
    deleteAccount: () => undefined,
    getProfile: () => profile,
    updateProfile: ({ body }) => Object.assign(profile, body),
    getSupportContact: () => ({ email: "support@example.com" }),
    getStoreLinks: () => ({
      appStoreUrl: "https://store.example.com/ios",
      playStoreUrl: "https://store.example.com/android",
    }),
    acceptTerms() {
      profile.pendingTermsVersion = null;
    },
    getChildLinks: () => childLinks,
    requestConsentCode: () => undefined,
    confirmGuardianConsent({ path }) {
      childLinks.hasConfirmedConsent = true;
      findById(profile.children, path.childId).needsConsent = false;
    },
    issuePairingCode: () => ({
      code: "AB3CD-EF4GH",
      expiresAt: addMinutes(new Date(), 10).toISOString(),
    }),
    getComparison: () => comparison,
    saveComparison: ({ body }) => Object.assign(comparison, body),
  };
  return { profile, childLinks, comparison, handlers };
}
