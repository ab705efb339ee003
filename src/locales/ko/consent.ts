export const consent = {
  guardian: {
    title: "보호자 동의",
    pending: "{{childName}} 학생 보호자 동의 확인",
    pendingCaption: "메일로 한 번만 확인해요. 아이 휴대폰은 그대로 쓸 수 있어요.",
    sendMail: "동의서 메일 받기",
    mailHint: "메일에 적힌 번호로 아이마다 한 번만 확인해요.",
    mailSent: "{{email}} 주소로 동의서를 보냈어요. 동의하시면 메일에 적힌 번호를 입력해 주세요.",
    unknownEmail: "가입한 이메일",
    code: "확인 번호",
    confirm: "동의 확인하기",
    confirmed: "보호자 동의를 확인했어요.",
    issueCode: "연결 코드 만들기",
  },
  terms: {
    title: "약관이 바뀌었어요",
    accept: "동의하고 계속하기",
    decline: "동의하지 않아요",
    declineTitle: "동의하지 않으시나요?",
    declineMessage:
      "검색과 비교는 계정 없이도 쓸 수 있어요. 로그아웃하면 기록은 그대로 남지만, 이 휴대폰으로 경보와 등·하원 알림을 주고받을 수 없어요.",
  },
};
