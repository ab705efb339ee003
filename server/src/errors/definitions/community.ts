export const communityErrors = {
  reviewExists: {
    status: 409,
    ko: "이 학원에 이미 후기를 남겼어요.",
    en: "You already reviewed this academy.",
  },
  mailboxReviewExists: {
    status: 422,
    ko: "이 메일 주소로 이미 후기를 남긴 학원이에요. 후기는 학원마다 하나만 남길 수 있어요.",
    en: "This mail address already reviewed this academy. Each address gets one review.",
  },
  userSuspended: {
    status: 422,
    ko: "운영 정책에 따라 글쓰기, 문의, 신고가 제한된 계정이에요. 궁금한 점은 고객 지원으로 알려 주세요.",
    en: "Our team has suspended posts, inquiries and reports from this account. Contact support to appeal.",
  },
  tooManyPosts: {
    status: 429,
    ko: "글은 한 시간에 {limit}개까지 올릴 수 있어요. {wait} 뒤에 다시 올려 주세요.",
    en: "You can post {limit} times an hour. Try again in {wait}.",
  },
  tooManyListingReports: {
    status: 429,
    ko: "정보 제보는 하루에 {limit}건까지 보낼 수 있어요. {wait} 뒤에 다시 보내 주세요.",
    en: "You can report {limit} listings a day. Try again in {wait}.",
  },
  ownAcademyReview: {
    status: 403,
    ko: "내가 일하는 학원에는 후기를 남길 수 없어요.",
    en: "You can't review an academy where you work.",
  },
  reviewHidden: {
    status: 422,
    ko: "운영 정책에 따라 가려진 후기는 고칠 수 없어요.",
    en: "A review that our team has hidden can't be edited.",
  },
  postingClosed: {
    status: 422,
    ko: "문을 닫은 학원에는 글을 남길 수 없어요.",
    en: "You can't post about an academy that has closed.",
  },
  abusiveText: {
    status: 422,
    ko: "욕설이나 비속어가 있어요. 표현을 고친 뒤 다시 올려 주세요.",
    en: "This contains abusive language. Reword it and try again.",
  },
};
