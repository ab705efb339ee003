export const myAcademy = {
  greeting: "안녕하세요, 원장님",
  verifiedSubtitle: "{{name}} · 인증 완료",
  tasks: "오늘 할 일",
  listing: "학원 정보",
  setup: {
    title: "학원 정보를 완성해 보세요",
    message: "학부모는 이 정보를 보고 상담을 신청해요.",
    progress: "{{doneCount}}/{{totalCount}} 완료",
  },
  ownerOnly: "학원 인증을 마치면 이용할 수 있어요",
  showVerification: "인증 상태 보기",
};
