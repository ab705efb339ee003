export const signedInPhones = {
  title: "로그인한 휴대폰",
  thisPhone: "이 휴대폰",
  otherPhones: "다른 휴대폰",
  unnamed: "이름을 알 수 없는 휴대폰",
  inUse: "사용 중",
  signedInOn: "{{date}} 로그인",
  lastUsed: "마지막 사용: {{age}}",
  emptyTitle: "이 휴대폰에서만 로그인했어요",
  emptyMessage: "다른 휴대폰에서 로그인하면 여기에 보여요.",
  note: "잃어버렸거나 모르는 휴대폰이 있으면 로그아웃해 주세요.",
  signOutLabel: "{{name}} 로그아웃",
  signOutTitle: "‘{{name}}’에서 로그아웃할까요?",
  signOutMessage:
    "알림은 바로 멈춰요. 그 휴대폰에 저장된 내 정보는 인터넷에 연결해 앱을 열 때 지워져요. 아직 쓰지 않은 보호자·직원 초대 코드와 연결 코드도 취소돼요.",
  signedOut: "로그아웃했어요.",
};
