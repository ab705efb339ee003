export const emailChange = {
  title: "이메일 주소 변경",
  address: {
    title: "어디로 바꿀까요?",
    message: "지금 주소와 새 주소로 인증번호를 하나씩 보내 드려요.",
    current: "지금 주소",
    label: "새 이메일 주소",
    unchanged: "지금 쓰고 있는 주소예요.",
    help: "주소를 바꿔도 기록은 모두 그대로예요. 다음부터는 새 주소로 로그인해 주세요.",
    submit: "인증번호 받기",
  },
  codes: {
    title: "메일을 보냈어요",
    message: "두 메일함에서 6자리 인증번호를 각각 확인해 주세요.",
    currentEmailCode: "지금 주소로 받은 인증번호",
    newEmailCode: "새 주소로 받은 인증번호",
    editAddress: "새 주소 고치기",
    help: "두 번호 모두 10분 동안 쓸 수 있어요. 메일이 보이지 않으면 스팸함도 확인해 주세요.",
    submit: "주소 바꾸기",
  },
  done: "이메일 주소를 바꿨어요.",
};
