export const support = {
  title: "고객센터",
  heading: "무엇을 도와드릴까요?",
  message: "계정이나 개인정보에 관한 요청은 가입한 이메일로 보내 주세요.",
  write: "메일 보내기",
  subject: "학원길 문의 (앱 버전 {{version}})",
  noMailApp: "메일 앱을 열지 못했어요. 주소를 복사해서 보내 주세요.",
  copy: "주소 복사",
  copied: "주소를 복사했어요.",
  academyHint: "수업, 학원비, 환불은 학원에 직접 물어봐 주세요.",
  emergencyHint: "위급할 때는 112 또는 119에 전화해 주세요.",
  rejectedVerification: "결과에 이의가 있나요?",
};
