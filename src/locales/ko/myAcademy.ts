export const myAcademy = {
  greeting: "안녕하세요, 원장님",
  subtitle: { verified: "{{name}} · 인증 완료" },
  tasks: "오늘 할 일",
  listing: "학원 정보",
  ownerOnly: "학원 인증을 마치면 이용할 수 있어요",
  showVerification: "인증 상태 보기",
};
