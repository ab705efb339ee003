import { appendHonorific } from "../../../../domain/localizedText.ts";
import type { ChangeDefinition } from "./ChangeDefinition.ts";

export const OWNERSHIP_DEFINITIONS = {
  successorNamed: {
    category: "members",
    createTitle: (name) => ({
      ko: `${appendHonorific(name)}을 새 원장으로 지정했어요`,
      en: `Named ${name} as the next owner`,
    }),
  },
  transferCancelled: {
    category: "members",
    createTitle: (name) => ({
      ko: `${appendHonorific(name)}께 넘기기를 취소했어요`,
      en: `Cancelled the transfer to ${name}`,
    }),
  },
  ownershipTransferred: {
    category: "members",
    createTitle: (name) => ({
      ko: `${appendHonorific(name)}이 원장이 되었어요`,
      en: `${name} became the owner`,
    }),
  },
} satisfies Record<string, ChangeDefinition>;
