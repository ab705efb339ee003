export const communityErrors = {
  reviewExists: {
    status: 409,
    ko: "이 학원에 이미 후기를 남겼어요.",
    en: "You already reviewed this academy.",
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
