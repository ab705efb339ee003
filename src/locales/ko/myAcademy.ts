export const myAcademy = {
  greeting: "안녕하세요, 원장님",
  verifiedSubtitle: "{{name}} · 인증 완료",
  tasks: "오늘 할 일",
  addStudents: { title: "학생 등록하기", caption: "엑셀 명단을 붙여 넣으면 한 번에 끝나요" },
  inviteGuardians: { title: "보호자 초대하기", caption: "학생을 누르고 초대 코드를 보내 주세요" },
  listing: "학원 정보",
  setup: {
    title: "학원 정보를 완성해 보세요",
    message: "학부모는 이 정보를 보고 상담을 신청해요.",
    progress: "{{doneCount}}/{{totalCount}} 완료",
  },
  ownerOnly: "학원 인증을 마치면 이용할 수 있어요",
  showVerification: "인증 상태 보기",
};
