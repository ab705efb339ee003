import type { LocalizedText } from "../../../../domain/enums.ts";
import { DETAILS_SCHEMAS } from "../../../identity/audit/details.ts";
import { STATUS_NAMES } from "../../rosterEntries/statusNames.ts";
import { describeDate, type ChangeDefinition } from "./ChangeDefinition.ts";
import { describeFee } from "./money.ts";

function describeRosterStatus(details: unknown): LocalizedText {
  const { status, fromDate } = DETAILS_SCHEMAS.rosterStatusChanged.parse(details);
  const date = describeDate(fromDate, { dateStyle: "long" });
  return {
    ko: `${date.ko}부터 ${STATUS_NAMES[status].ko}`,
    en: `${STATUS_NAMES[status].en} from ${date.en}`,
  };
}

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
  rosterStatusChanged: {
    category: "students",
    createTitle: (name) => ({
      ko: `${name} 학생의 상태를 바꿨어요`,
      en: `Changed ${name}'s status`,
    }),
    describeDetails: describeRosterStatus,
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
