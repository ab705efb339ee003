export const inquiryErrors = {
  inquiriesUnavailable: {
    status: 422,
    ko: "이 학원은 지금 앱으로 문의를 받을 수 없어요. 학원에 직접 연락해 주세요.",
    en: "This academy can't receive inquiries in the app right now. Please contact it directly.",
  },
  tooManyInquiries: {
    status: 422,
    ko: "문의는 하루에 {limit}건까지 보낼 수 있어요. {wait} 뒤에 다시 보내 주세요.",
    en: "You can send {limit} inquiries a day. Try again in {wait}.",
  },
  tooManyInquiriesToAcademy: {
    status: 422,
    ko: "한 학원에는 하루에 {limit}건까지 문의할 수 있어요. 연락을 기다리거나 {wait} 뒤에 다시 보내 주세요.",
    en: "You can send an academy {limit} inquiries a day. Wait for its call, or try again in {wait}.",
  },
};
