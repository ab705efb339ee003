export const inboxErrors = {
  recipientNotOnRoster: {
    status: 404,
    ko: "학생 명단에 없는 학생이 있어요. 학생을 다시 골라 주세요.",
    en: "A student is no longer on the roster. Choose the students again.",
  },
  tooManyNotices: {
    status: 429,
    ko: "공지는 하루에 {limit}건까지 보낼 수 있어요. {wait} 뒤에 다시 보내 주세요.",
    en: "An academy can send {limit} notices a day. Try again in {wait}.",
  },
  tooManyNoticeRecipients: {
    status: 429,
    ko: "공지는 받는 학생을 모두 더해 하루 {limit}명까지 보낼 수 있어요. 받는 학생을 줄이거나 {wait} 뒤에 다시 보내 주세요.",
    en: "A day's notices can go to {limit} students in all. Choose fewer, or try again in {wait}.",
  },
  sharedWithOtherClasses: {
    status: 403,
    ko: "다른 반 학생도 함께 들어 있어요. 원장님이나 실장님께 요청해 주세요.",
    en: "This also covers students of other classes. Ask the owner or a manager.",
  },
  preschoolScoreNotAllowed: {
    status: 422,
    ko: "유아에게는 점수를 매길 수 없어요. 점수 대신 한마디를 남겨 주세요.",
    en: "Preschool students can't be given scores. Write a comment instead.",
  },
  scoreAboveMax: {
    status: 422,
    ko: "점수는 만점보다 높을 수 없어요.",
    en: "A score can't be higher than the maximum.",
  },
  reportAlreadySent: {
    status: 409,
    ko: "이미 보낸 리포트예요. 바꾸려면 정정해서 다시 보내 주세요.",
    en: "This report was already sent. Send a correction to change it.",
  },
  reportNotCorrectable: {
    status: 409,
    ko: "지금 연결된 가족에게 보낸 리포트만 정정할 수 있어요.",
    en: "Only a report that was sent to the linked family can be corrected.",
  },
  reportChanged: {
    status: 409,
    ko: "그사이 초안이 바뀌었어요. 내용을 확인하고 다시 보내 주세요.",
    en: "A draft has changed. Review it, then send again.",
  },
};
