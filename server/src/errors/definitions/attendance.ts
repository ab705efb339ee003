export const attendanceErrors = {
  invalidEntranceCode: {
    status: 422,
    ko: "쓸 수 없는 QR 코드예요. 선생님께 새 코드가 있는지 물어봐 주세요.",
    en: "This QR code isn't valid. Ask your teacher if there's a new one.",
  },
  tooManyRefusedScans: {
    status: 422,
    ko: "한 시간 동안 {limit}번 넘게 위치가 맞지 않았어요. 학원 문 앞에서 다시 찍거나 선생님께 말해 주세요.",
    en: "Your position didn't match over {limit} times in an hour. Scan at the academy's door, or tell your teacher.",
  },
  notOnRoster: {
    status: 403,
    ko: "이 학원의 학생 명단에 없어요. 선생님께 물어봐 주세요.",
    en: "You aren't on this academy's student list. Ask your teacher.",
  },
  scanTooFar: {
    status: 422,
    ko: "학원에 조금 더 가까이 가 주세요.",
    en: "Move closer to the academy.",
  },
  scanAccuracyPoor: {
    status: 422,
    ko: "위치가 정확하지 않아요. 다시 찍어 주세요.",
    en: "Your location isn't accurate enough. Try again.",
  },
  scanPositionMocked: {
    status: 422,
    ko: "실제 위치가 아니에요. 위치를 바꾸는 앱을 꺼 주세요.",
    en: "This isn't your real location. Turn off the app that changes it.",
  },
  scanNotCorrectable: {
    status: 422,
    ko: "이 기록은 이제 바꿀 수 없어요. 선생님께 부탁해 주세요.",
    en: "You can't change this record any more. Ask your teacher.",
  },
  attendanceInFuture: {
    status: 422,
    ko: "아직 오지 않은 시각으로는 기록할 수 없어요.",
    en: "That time hasn't come yet.",
  },
  closureTooLong: {
    status: 422,
    ko: "휴원은 한 번에 92일까지 정할 수 있어요.",
    en: "A closure can cover up to 92 days at a time.",
  },
  studentNotInClass: {
    status: 422,
    ko: "그날 이 반에 다니지 않는 학생이 있어요. 명단을 다시 확인해 주세요.",
    en: "A student isn't in this class on that day. Check the list again.",
  },
  classSessionExists: {
    status: 409,
    ko: "같은 시간에 이 반의 수업이 이미 있어요.",
    en: "This class already has a session at that time.",
  },
  classSessionNotHeld: {
    status: 409,
    ko: "휴강하거나 휴원한 수업이에요.",
    en: "This class is cancelled, or the academy is closed.",
  },
  classSessionEnded: {
    status: 409,
    ko: "이미 끝난 수업이에요. 학원에 직접 연락해 주세요.",
    en: "This class has ended. Contact the academy instead.",
  },
  entranceOutsideKorea: {
    status: 422,
    ko: "입구는 국내 위치로만 정할 수 있어요.",
    en: "The entrance must be in Korea.",
  },
};
