export const entrance = {
  title: "출석 QR 코드",
  emptyTitle: "입구 위치를 정하면 QR이 나와요",
  emptyMessage:
    "학생이 입구에서 {{distanceM}}m 안에서 찍으면 출석이 기록되고, 보호자에게 바로 알림이 가요.",
  setPosition: "입구 위치 정하기",
  issuedAt: "{{date}} 발급",
  print: "A4 포스터 인쇄하기",
  task: { title: "출석 QR 만들기", caption: "입구에 붙이면 등·하원 알림이 시작돼요" },
  position: {
    title: "입구 위치",
    caption: "입구에서 {{distanceM}}m 안에서만 출석이 돼요",
    mapLabel: "입구 위치를 고르는 지도",
    hint: "지도에서 학원 입구를 눌러 주세요. {{distanceM}}m 원 안에서만 출석이 되고, 학원 찾기 지도에도 이 위치가 보여요.",
    useDevice: "현재 위치",
    saved: "입구 위치를 저장했어요.",
  },
  reissue: {
    title: "새 코드 발급",
    caption: "코드 사진이 퍼졌을 때 바꿔 주세요",
    confirmTitle: "새 코드를 발급할까요?",
    confirmMessage: "지금 붙어 있는 QR 코드는 바로 쓸 수 없게 돼요. 포스터를 새로 인쇄해 주세요.",
    confirm: "발급",
    done: "새 코드를 발급했어요. 포스터를 바꿔 붙여 주세요.",
  },
  poster: {
    headline: "올 때 찍고, 갈 때 찍고!",
    steps: {
      open: "학원길 앱을 열어요",
      press: "‘출석 QR 찍기’를 눌러요",
      scan: "이 코드를 비춰요",
    },
    footer: "찍으면 부모님께 바로 알림이 가요. 휴대폰이 없으면 선생님께 말해 주세요.",
    brand: "학원길",
    fileName: "{{academyName}} 출석 QR",
  },
};
