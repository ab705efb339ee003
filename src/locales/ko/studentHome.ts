export const studentHome = {
  greeting: "{{name}}, 안녕!",
  unnamedGreeting: "안녕!",
  classCount: "오늘 수업이 {{count}}개 있어요",
  arrivalPrompt: "학원에 도착했나요?",
  departurePrompt: "집에 갈 때 한 번 더 찍어요",
  farewell: "수고했어요! 조심히 가요",
  scan: "출석 QR 찍기",
  todayClasses: "오늘 수업",
  startingSoon: "곧 시작",
  noClass: { title: "오늘은 수업이 없어요", message: "보강을 가면 QR을 찍어 주세요" },
  noAcademy: {
    title: "아직 연결된 학원이 없어요",
    message: "부모님이 학원을 등록하면 수업이 보여요",
  },
  pairing: {
    title: "부모님과 연결해 볼까요?",
    message: "연결하면 출석 QR을 찍을 수 있고, 학원에 도착했다고 부모님께 알려 드려요.",
    action: "연결 코드 입력",
  },
};
