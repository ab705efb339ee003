export const kiosk = {
  prompt: "출석 번호 네 자리를 눌러요",
  mascot: "학원길 캐릭터",
  digitCount: "네 자리 중 {{digitCount}}자리 입력",
  deleteDigit: "한 자리 지우기",
  confirm: { question: "내 이름이 맞나요?", yes: "네, 맞아요", no: "아니에요" },
  recorded: { in: "{{name}} 학생, 어서 와요! {{time}}", out: "{{name}} 학생, 잘 가요! {{time}}" },
  duplicate: {
    in: "{{name}} 학생, {{time}}에 이미 등원했어요.",
    out: "{{name}} 학생, {{time}}에 이미 하원했어요.",
  },
  paused: "여러 번 틀렸어요. {{seconds}}초만 기다려요.",
  offline: "인터넷이 끊겼어요. 선생님께 말해 주세요.",
  failed: "연결이 안 됐어요. 다시 누르거나 선생님께 말해 주세요.",
  end: {
    title: "출석 기기 사용을 끝낼까요?",
    message: "선생님만 눌러 주세요. 다시 쓰려면 원장님이 로그인해서 설정해야 해요.",
    confirm: "끝내기",
  },
  revoked: {
    title: "지금은 여기서 출석할 수 없어요",
    message: "출석 기기가 해제됐어요. 선생님께 말해 주세요.",
    action: "앱 첫 화면으로",
  },
  list: {
    title: "출석 기기",
    lastUsed: "{{age}} 사용",
    unused: "아직 사용 전",
    add: "이 기기를 출석 기기로 쓰기",
    addCaption: "휴대폰이 없는 학생도 번호로 출석해요",
    revoke: "해제",
    revokeLabel: "{{name}} 해제",
    revokeTitle: "‘{{name}}’ 기기를 해제할까요?",
    revokeMessage: "그 기기로는 바로 출석할 수 없게 돼요. 지금까지의 출석 기록은 남아요.",
  },
  setup: {
    title: "출석 기기 설정",
    name: "기기 이름",
    defaultName: "입구 태블릿",
    facts: {
      number: {
        title: "번호 네 자리로 등·하원해요",
        caption: "출석 번호는 학생 정보와 초대장에 있어요. 보호자에게 바로 알림이 가요.",
      },
      signOut: {
        title: "이 기기에서는 로그아웃돼요",
        caption: "기기에 저장된 학생 정보를 지우고 출석 화면만 보여 줘요.",
      },
      power: {
        title: "충전기에 연결해 두세요",
        caption: "화면이 계속 켜져 있어요. 앱 고정이나 사용법 유도를 켜면 다른 앱도 열 수 없어요.",
      },
      end: {
        title: "언제든 끝낼 수 있어요",
        caption: "원장님 휴대폰에서 해제하거나, 출석 화면의 캐릭터를 5초 동안 누르세요.",
      },
    },
    offline: "인터넷에 연결되면 설정할 수 있어요.",
    start: "로그아웃하고 시작하기",
    confirmTitle: "이 기기를 출석 기기로 바꿀까요?",
    confirmMessage: "이 기기에서만 로그아웃돼요. 학원 기록은 그대로 남아요.",
    confirm: "시작하기",
  },
};
