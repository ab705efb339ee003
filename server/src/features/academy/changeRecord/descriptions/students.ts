import type { ChangeDefinition } from "./ChangeDefinition.ts";
import { describeFee } from "./money.ts";

export const STUDENT_DEFINITIONS = {
  rosterEntryAdded: {
    category: "students",
    createTitle: (name) => ({ ko: `${name} 학생을 등록했어요`, en: `Added ${name} to the roster` }),
    describeDetails: describeFee,
  },
  rosterEntryDeleted: {
    category: "students",
    createTitle: (name) => ({
      ko: `${name} 학생을 삭제했어요`,
      en: `Deleted ${name} from the roster`,
    }),
    describeDetails: describeFee,
  },
  familyLinked: {
    category: "students",
    createTitle: (name) => ({
      ko: `${name} 학생을 가족과 연결했어요`,
      en: `Linked ${name} to their family`,
    }),
  },
  familyUnlinked: {
    category: "students",
    createTitle: (name) => ({
      ko: `${name} 학생의 가족 연결을 끊었어요`,
      en: `Unlinked ${name} from their family`,
    }),
  },
} satisfies Record<string, ChangeDefinition>;
