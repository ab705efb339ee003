import { TERMS_VERSION } from "../../../src/domain/termsVersion.ts";
import { createUser } from "../../../dev/factories/users.ts";
import { sendSignInCode } from "../../../src/features/identity/signIn/service.ts";
import { EVERYONE, USERS, type AuthorizationCases } from "../scenario.ts";

export default {
  requestSignInCode: {
    allowed: EVERYONE,
    createRequest: () => ({ body: { email: "mom@example.com" } }),
  },
  verifySignInCode: {
    allowed: EVERYONE,
    async createRequest(_scenario, api) {
      const email = "mom@example.com";
      await createUser(api, { email });
      await sendSignInCode(api, { email }, { clientAddress: "127.0.0.1", language: "ko" });
      return { body: { email, code: api.mailer.findLastSignInCode(email) } };
    },
  },
  signOut: { allowed: USERS },
  getProfile: { allowed: USERS },
  updateProfile: { allowed: USERS, createRequest: () => ({ body: { displayName: "이바다" } }) },
  deleteAccount: { allowed: USERS },
  acceptTerms: { allowed: USERS, createRequest: () => ({ body: { termsVersion: TERMS_VERSION } }) },
  getStoreLinks: { allowed: EVERYONE },
  getSupportContact: { allowed: EVERYONE },
  listFavorites: { allowed: USERS },
  addFavorite: { allowed: USERS },
  removeFavorite: { allowed: USERS },
  listAcademyNotes: { allowed: USERS },
  saveAcademyNote: { allowed: USERS, createRequest: () => ({ body: { text: "메모" } }) },
  getComparison: { allowed: USERS },
  saveComparison: { allowed: USERS, createRequest: () => ({ body: { entries: [] } }) },
} satisfies AuthorizationCases;
