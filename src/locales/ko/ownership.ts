export const ownership = {
  transfer: {
    title: "다른 원장님께 넘기기",
    caption: "학생과 기록은 그대로 남아요",
    candidates: "누구에게 넘길까요?",
    candidateCaption: "{{role}} · {{date}}부터",
    emptyTitle: "넘겨받을 분을 먼저 초대해 주세요",
    emptyMessage: "함께 일하는 사람에게만 학원을 넘길 수 있어요.",
    submit: "새 원장으로 지정하기",
    confirmTitle: "새 원장으로 지정할까요?",
    confirmMessage:
      "‘{{name}}’ 계정이 사업자 인증을 마치면 바로 {{academyName}}의 원장이 되고, 나는 학원에서 나가게 돼요.",
    confirm: "지정",
    namedAt: "{{time}}에 새 원장으로 지정",
    waiting: "사업자 인증을 기다리고 있어요",
    inReview: "사업자 정보를 확인하고 있어요",
    waitingCaption: "인증이 끝나기 전에는 언제든 취소할 수 있어요.",
    cancel: "넘기기 취소하기",
    cancelTitle: "넘기기를 취소할까요?",
    cancelMessage: "지정한 분에게 알림이 가고, 그분의 인증 신청도 함께 취소돼요.",
    cancelConfirm: "넘기기 취소",
    effectsTitle: "이렇게 진행돼요",
    effects: {
      verification: {
        title: "새 원장님이 사업자 인증을 해요",
        caption: "인증이 끝날 때까지는 내가 원장이에요",
      },
      records: {
        title: "기록은 모두 그대로 남아요",
        caption: "학생, 출결, 수납, 직원과 붙여 둔 출석 QR까지",
      },
      families: { title: "연결된 가족에게 알려요", caption: "원장님이 바뀌었다는 알림이 가요" },
      access: {
        title: "나는 학원에서 나가요",
        caption: "학생과 기록을 더는 볼 수 없고, 입금 계좌와 내가 만든 초대 코드는 지워져요",
      },
    },
  },
  offer: {
    tag: "학원 넘겨받기",
    title: "새 원장으로 지정되었어요",
    message:
      "지금 원장님({{ownerName}})이 {{academyName}} 운영을 넘기려고 해요. 사업자 인증을 마치면 학생과 기록을 그대로 이어받아요.",
    accept: "인증하고 넘겨받기",
    decline: "넘겨받지 않을래요",
    declineTitle: "학원을 넘겨받지 않을까요?",
    declineMessage: "지금 역할은 그대로이고, 원장님께 알림이 가요.",
    declineConfirm: "거절",
  },
  closing: {
    title: "학원 계정 닫기",
    caption: "학원길에서 학원 운영을 끝내요",
    summary: "계정을 닫으면 나도 직원도 학생과 기록을 볼 수 없어요.",
    deletionSummary:
      "탈퇴하면 이 학원 계정도 닫히고, 가족과 직원에게 알림이 가요. 가족이 받은 내용과 수납 장부를 뺀 기록은 30일 뒤에 지워져요.",
    studentCount: "학생",
    familyCount: "연결된 가족",
    staffCount: "직원",
    beforeClosing: "닫기 전에",
    effectsTitle: "닫으면 이렇게 돼요",
    effects: {
      families: {
        title: "{{count}}가족의 등·하원 알림이 끝나요",
        caption: "닫았다는 알림이 가고, 이미 받은 내용은 계속 볼 수 있어요",
      },
      staff: { title: "직원 {{count}}명의 접근이 끝나요", caption: "모두에게 알림이 가요" },
      inquiries: {
        title: "새 문의 {{count}}건에 답할 수 없어요",
        caption: "보낸 분에게는 전달되지 않는 문의로 보여요",
      },
      codes: {
        title: "출석 QR, 출석 기기, 초대 코드가 멈춰요",
        caption: "입구에 붙여 둔 QR은 떼어 주세요",
      },
      listing: {
        title: "인증 배지와 직접 쓴 정보가 사라져요",
        caption: "공공 데이터만 남고, 직접 등록한 곳은 검색에서 빠져요",
      },
      records: {
        title: "30일 뒤에 기록이 지워져요",
        caption: "그 전에 다시 인증하면 되찾을 수 있어요. 수납 장부는 5년 동안 보관해요",
      },
    },
    submit: "이 학원 계정 닫기",
    confirmTitle: "{{name}} 계정을 닫을까요?",
    confirmMessage:
      "가족과 직원에게 바로 알림이 가요. 30일 안에 다시 인증하지 않으면 기록을 되찾을 수 없어요.",
    confirm: "계정 닫기",
    done: "학원 계정을 닫았어요.",
  },
};
