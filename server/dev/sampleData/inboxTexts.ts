import { SAMPLE_CLASSES } from "./directoryFeatured.ts";

/** A notice without a classId goes to every student. */
export const SAMPLE_NOTICES = [
  {
    ageHours: 3600,
    title: "출석 QR 이용 안내",
    body: "학원 입구에 출석 QR을 붙였어요. 등원할 때와 하원할 때 한 번씩 찍으면 보호자님께 바로 알림이 가요.\n\n휴대폰이 없는 학생은 선생님이 대신 기록해 드려요.",
  },
  {
    ageHours: 1750,
    title: "건물 주차장 공사 안내",
    body: "다음 주 한 주 동안 건물 주차장을 이용할 수 없어요. 차로 데리러 오실 때는 건물 뒤편 공영 주차장을 이용해 주세요.",
  },
  {
    ageHours: 530,
    classId: SAMPLE_CLASSES[0].id,
    title: "새 교재를 시작해요",
    body: "다음 수업부터 유형 교재 2권을 시작해요. 교재는 학원에서 나눠 드리니 오답 노트만 챙겨 보내 주세요.",
  },
  {
    ageHours: 98,
    title: "학부모 상담 주간 안내",
    body: "다음 주는 학부모 상담 주간이에요. 아이의 학습 상황과 다음 학기 계획을 함께 이야기해요.\n\n· 시간: 평일 오후 1시~3시 30분\n· 방법: 방문 또는 전화 (20분)\n\n원하시는 시간을 학원으로 알려 주세요.",
  },
  {
    ageHours: 1,
    classId: SAMPLE_CLASSES[0].id,
    title: "토요일 보충 수업 안내",
    body: "이번 평가에서 많이 틀린 문제를 함께 풀어 보는 보충 수업을 열어요.\n\n· 시간: 토요일 오후 2시~3시 30분\n· 준비물: 시험지, 오답 노트\n\n추가 비용은 없어요. 참석이 어려우면 미리 알려 주세요.",
  },
];

export const SAMPLE_ASSESSMENT_TITLES = [
  "단원 평가",
  "서술형 평가",
  "누적 복습 평가",
  "개념 확인 평가",
];

export const SAMPLE_COMMENTS = [
  "풀이 과정을 차근차근 적는 습관이 잡혔어요.",
  "개념은 잘 이해했어요. 계산 실수만 조금 줄여 봐요.",
  "어려운 문제도 끝까지 풀어 보려는 모습이 좋았어요.",
  "오답 노트를 꾸준히 정리하고 있어요.",
];
