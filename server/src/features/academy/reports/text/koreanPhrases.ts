import { josa } from "es-hangul";
import { SUBJECT_NAMES } from "../../../../domain/subjectNames.ts";
import type { ReportPhrases } from "./ReportPhrases.ts";

/** A name can end in a digit or a Latin letter, so no variable particle follows one. */
export const koreanPhrases: ReportPhrases = {
  formatGreeting: ({ academyName, studentName, period }) =>
    `안녕하세요. ${academyName}에서 ${studentName} 학생의 ${Number(period.slice(5))}월 학습 소식을 전해 드려요.`,

  describeAttendance({
    scheduledCount,
    attendedCount,
    excusedCount,
    unrecordedCount,
    extraVisitCount,
    ratePercent,
  }) {
    if (ratePercent === null) {
      return extraVisitCount > 0
        ? `한 달 동안 학원에 ${extraVisitCount}회 등원했어요.`
        : "이 기간에는 출석을 집계한 수업이 없었어요.";
    }
    const extraVisits = extraVisitCount > 0 ? ` 수업 외에 ${extraVisitCount}회 등원했어요.` : "";
    if (attendedCount === 0) {
      return `예정된 수업 ${scheduledCount}회 중 출석이 기록된 날은 없었어요.${extraVisits}`;
    }
    if (attendedCount === scheduledCount && !excusedCount && !unrecordedCount) {
      return `예정된 수업 ${scheduledCount}회에 빠짐없이 출석했어요.${extraVisits}`;
    }
    return `예정된 수업 ${scheduledCount}회 중 ${attendedCount}회 출석해 출석률은 ${ratePercent}%예요.${extraVisits}`;
  },

  describeLateArrivals: (count) => `지각은 ${count}회 있었어요.`,
  describeExcusedAbsences: (count) => `인정 결석 ${count}회는 출석률에서 뺐어요.`,
  describeUnrecordedSessions: (count) => `출결 기록이 없는 수업 ${count}회는 집계하지 않았어요.`,

  lowAttendanceRemark: "수업의 흐름을 놓치지 않도록 가정에서도 등원을 챙겨 주세요.",

  describeSubject({ subject, scoreCount, average, change }) {
    const topic = josa(SUBJECT_NAMES[subject].ko, "은/는");
    const stem =
      scoreCount === 1
        ? `${topic} 한 차례 평가에서 ${average}점을 받았`
        : `${topic} ${scoreCount}회 평가에서 평균 ${average}점을 받았`;
    if (change === null) return `${stem}어요.`;
    if (change === 0) return `${stem}고, 전달 평균과 같아요.`;
    return `${stem}고, 전달 평균보다 ${Math.abs(change)}점 ${change > 0 ? "올랐어요" : "낮아졌어요"}.`;
  },

  scaleRemark: "점수는 100점 만점 기준이에요.",

  trendRemarks: {
    rising: "노력이 결과로 이어지고 있으니 가정에서도 많이 칭찬해 주세요.",
    falling:
      "점수는 단원과 난이도에 따라 오르내릴 수 있어요. 자신감을 잃지 않도록 따뜻하게 격려해 주세요.",
    mixed: "오른 과목은 칭찬해 주시고, 아쉬운 과목은 틀린 문제를 다시 살펴보도록 격려해 주세요.",
    steady: "큰 변화 없이 비슷한 흐름을 이어 가고 있어요. 한 걸음 더 나아가도록 응원해 주세요.",
    unknown: "이번 결과를 바탕으로 앞으로의 변화를 살펴볼게요.",
  },

  commentsHeading: "선생님 한마디",

  closing: "궁금한 점은 언제든 학원으로 문의해 주세요. 감사합니다.",
};
