export const myAcademy = {
  greeting: {
    owner: "안녕하세요, 원장님",
    manager: "안녕하세요, 실장님",
    instructor: "안녕하세요, 선생님",
  },
  tasks: "오늘 할 일",
  addStudents: { title: "학생 등록하기", caption: "엑셀 명단을 가져오면 한 번에 끝나요" },
  inviteGuardians: { title: "보호자 초대하기", caption: "학생을 누르고 초대 코드를 보내 주세요" },
  listing: "학원 정보",
  setup: {
    title: "학원 정보를 완성해 보세요",
    message: "학부모는 이 정보를 보고 상담을 신청해요.",
    progress: "{{doneCount}}/{{totalCount}} 완료",
  },
  ownClasses: {
    title: "내가 맡은 반",
    studentCount: "학생 {{count}}명",
    emptyCaption: "원장님이 반을 맡기면 학생이 보여요",
  },
  otherVerification: "{{name}} 인증",
  noMembership: {
    title: "이 학원에 소속되어 있지 않아요",
    message: "학원을 인증하거나 직원 초대 코드를 입력하면 이용할 수 있어요.",
  },
  noPermission: {
    title: "지금 역할로는 볼 수 없어요",
    message: "필요하면 원장님께 문의해 주세요.",
  },
  ownerSendsReports: "초안을 저장해 두면 원장님이 확인하고 보내요.",
  sharedAssessment: "다른 반도 함께 본 시험이라 맡은 학생의 성적만 고칠 수 있어요.",
  showHome: "홈으로 가기",
};
