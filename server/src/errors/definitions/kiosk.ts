export const kioskErrors = {
  unknownAttendanceNumber: {
    status: 422,
    ko: "없는 번호예요. 다시 눌러 봐요.",
    en: "That number isn't right. Try again.",
  },
  tooManyKiosks: {
    status: 422,
    ko: "출석 기기를 더 만들 수 없어요. 쓰지 않는 기기를 먼저 해제해 주세요.",
    en: "You can't add more kiosks. Remove one that you no longer use.",
  },
};
