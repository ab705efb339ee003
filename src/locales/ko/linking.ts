export const linking = {
  code: {
    incomplete: "영문과 숫자 10자리를 모두 입력해 주세요.",
    copy: "코드 복사",
    copied: "코드를 복사했어요.",
    share: "초대 보내기",
    qrCode: "QR 코드",
    expired: "코드의 유효 시간이 지났어요.",
    reissue: "새 코드 만들기",
    daysLeft: "{{count}}일 남음",
    hoursLeft: "{{count}}시간 남음",
    minutesLeft: "{{minutes}}:{{seconds}} 남음",
  },
};
