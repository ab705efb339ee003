import type { ChangeDefinition } from "./ChangeDefinition.ts";

export const ACADEMY_DEFINITIONS = {
  verificationApproved: {
    category: "academy",
    createTitle: (name) => ({ ko: `${name} 인증을 승인했어요`, en: `Verified ${name}` }),
  },
  ownerRevoked: {
    category: "academy",
    createTitle: (name) => ({
      ko: `${name} 인증을 취소했어요`,
      en: `Revoked the verification of ${name}`,
    }),
  },
  accountClosed: {
    category: "academy",
    createTitle: (name) => ({ ko: `${name} 계정을 닫았어요`, en: `Closed the account of ${name}` }),
  },
} satisfies Record<string, ChangeDefinition>;
