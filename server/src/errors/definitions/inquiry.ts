export const inquiryErrors = {
  inquiriesUnavailable: {
    status: 422,
    ko: "이 학원은 지금 앱으로 문의를 받을 수 없어요. 학원에 직접 연락해 주세요.",
    en: "This academy can't receive inquiries in the app right now. Please contact it directly.",
  },
  tooManyInquiries: {
    status: 422,
    ko: "하루에 보낼 수 있는 문의를 모두 보냈어요. 내일 다시 보내 주세요.",
    en: "You've reached the daily limit for inquiries. Please try again tomorrow.",
  },
  tooManyInquiriesToAcademy: {
    status: 422,
    ko: "이 학원에는 이미 문의를 보냈어요. 연락을 기다리거나 내일 다시 보내 주세요.",
    en: "This academy already has your inquiries. Wait for its call, or try again tomorrow.",
  },
};
