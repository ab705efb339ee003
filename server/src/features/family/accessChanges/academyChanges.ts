import type { LocalizedText } from "../../../domain/enums.ts";
import type { AccessChange } from "./notifyAccessChanges.ts";

export interface AcademyLink {
  childId: string;
  childName: string;
  academyName: string;
}

/** A change of the link itself, or the new status of its roster entry. */
export type AcademyLinkEvent = "linked" | "unlinked" | "active" | "paused" | "withdrawn";

const TITLES: Record<AcademyLinkEvent, LocalizedText> = {
  linked: { ko: "학원이 연결됐어요", en: "Academy linked" },
  unlinked: { ko: "학원 연결이 해제됐어요", en: "Academy unlinked" },
  active: { ko: "다시 재원 중이에요", en: "Enrollment resumed" },
  paused: { ko: "휴원 처리됐어요", en: "Enrollment paused" },
  withdrawn: { ko: "퇴원 처리됐어요", en: "Enrollment ended" },
};

export function describeAcademyChange(link: AcademyLink, event: AcademyLinkEvent): AccessChange {
  const { childId, childName, academyName } = link;
  const bodies: Record<AcademyLinkEvent, LocalizedText> = {
    linked: {
      ko: `${childName} 학생이 ${academyName}에 연결됐어요. 이제 등·하원 알림과 소식을 받아요.`,
      en: `${childName} is linked to ${academyName}, which now sends attendance alerts and news.`,
    },
    unlinked: {
      ko: `${childName} 학생과 ${academyName}의 연결이 해제됐어요. 등·하원 알림과 소식은 더 오지 않아요.`,
      en: `${childName} is no longer linked to ${academyName}. Its attendance alerts and news have stopped.`,
    },
    active: {
      ko: `${academyName}에서 ${childName} 학생을 재원으로 바꿨어요. 등·하원 알림이 다시 와요.`,
      en: `${academyName} resumed ${childName}'s enrollment. Attendance alerts are back on.`,
    },
    paused: {
      ko: `${academyName}에서 ${childName} 학생을 휴원으로 바꿨어요. 그동안 등·하원 알림은 오지 않아요.`,
      en: `${academyName} paused ${childName}'s enrollment. Attendance alerts stop until it resumes.`,
    },
    withdrawn: {
      ko: `${academyName}에서 ${childName} 학생을 퇴원으로 바꿨어요. 등·하원 알림은 더 오지 않아요.`,
      en: `${academyName} withdrew ${childName}. Its attendance alerts have stopped.`,
    },
  };
  const message = { title: TITLES[event], body: bodies[event] };
  return { childId, guardianMessage: message, studentMessage: message };
}
