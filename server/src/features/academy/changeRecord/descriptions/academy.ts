import type { LocalizedText } from "../../../../domain/enums.ts";
import { listingChangeDetailsSchema } from "../../../identity/audit/details.ts";
import type { ChangeDefinition } from "./ChangeDefinition.ts";

function describeListingChange(details: unknown): LocalizedText {
  const { newName } = listingChangeDetailsSchema.parse(details);
  if (newName === null) return { ko: "새 주소", en: "New address" };
  return { ko: `새 이름: ${newName}`, en: `New name: ${newName}` };
}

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
  accountReopened: {
    category: "academy",
    createTitle: (name) => ({
      ko: `${name} 계정을 다시 열었어요`,
      en: `Reopened the account of ${name}`,
    }),
  },
  listingChangeApproved: {
    category: "academy",
    createTitle: (name) => ({
      ko: `${name} 정보 변경을 승인했어요`,
      en: `Approved a change to ${name}`,
    }),
    describeDetails: describeListingChange,
  },
  listingChangeDeclined: {
    category: "academy",
    createTitle: (name) => ({
      ko: `${name} 정보 변경을 승인하지 않았어요`,
      en: `Rejected a change to ${name}`,
    }),
    describeDetails: describeListingChange,
  },
} satisfies Record<string, ChangeDefinition>;
