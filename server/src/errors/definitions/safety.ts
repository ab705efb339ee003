export const safetyErrors = {
  locationConsentRequired: {
    status: 422,
    ko: "위치를 공유하려면 먼저 동의해 주세요.",
    en: "Agree to location sharing first.",
  },
  locationShareEnded: {
    status: 404,
    ko: "위치 공유가 끝났어요.",
    en: "Location sharing has ended.",
  },
  childPhoneNotPaired: {
    status: 422,
    ko: "아이 휴대폰을 먼저 연결해 주세요.",
    en: "Pair your child's phone first.",
  },
};
