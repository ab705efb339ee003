export const familyErrors = {
  primaryGuardianRequired: {
    status: 403,
    ko: "대표 보호자만 할 수 있어요.",
    en: "Only the primary guardian can do that.",
  },
  guardianConsentRequired: {
    status: 422,
    ko: "메일로 받은 번호로 보호자 동의를 먼저 확인해 주세요. 그 화면이 나오지 않으면 앱을 업데이트해 주세요.",
    en: "First confirm your consent with the emailed code. If you don't see that step, update the app.",
  },
  invalidConsentCode: {
    status: 422,
    ko: "번호가 맞지 않아요. 메일에 적힌 번호를 다시 확인해 주세요.",
    en: "That code isn't right. Check the email and try again.",
  },
  expiredConsentCode: {
    status: 422,
    ko: "더 이상 쓸 수 없는 번호예요. 메일을 다시 받아 주세요.",
    en: "That code is no longer valid. Request a new one.",
  },
  familyRecordExists: {
    status: 409,
    ko: "이미 등록된 내용이에요.",
    en: "This has already been added.",
  },
  tooManyChildren: {
    status: 422,
    ko: "아이를 더 등록할 수 없어요.",
    en: "You can't add any more children.",
  },
  tooManyEnrollments: {
    status: 422,
    ko: "학원을 더 등록할 수 없어요. 그만둔 학원을 먼저 삭제해 주세요.",
    en: "You can't add any more academies. Delete one that has ended first.",
  },
  tooManyOneTimeCosts: {
    status: 422,
    ko: "한 번만 내는 비용을 더 등록할 수 없어요. 지난 비용을 먼저 삭제해 주세요.",
    en: "You can't add any more one-time costs. Delete an old one first.",
  },
  endMonthBeforeStart: {
    status: 422,
    ko: "마지막 달은 시작한 달보다 빠를 수 없어요.",
    en: "The last month can't be before the first month.",
  },
  startMonthAfterFeeChange: {
    status: 422,
    ko: "시작한 달은 학원비가 바뀐 달보다 빨라야 해요. 학원비 변경 기록을 먼저 지워 주세요.",
    en: "The first month must be before any fee change. Remove that fee change first.",
  },
  feeChangedMeanwhile: {
    status: 409,
    ko: "그사이 다른 휴대폰에서 학원비를 바꿨어요. 바뀐 금액을 확인하고 ‘고치기’를 눌러 주세요.",
    en: "These fees were changed on another phone. Check the new amounts, then tap Fix.",
  },
  monthOutsideEnrollment: {
    status: 422,
    ko: "학원에 다니는 기간 안의 달을 골라 주세요.",
    en: "Choose a month within the enrollment.",
  },
  discountExceedsFees: {
    status: 422,
    ko: "할인이 학원비보다 클 수 없어요.",
    en: "Discounts can't be larger than the fees.",
  },
};
