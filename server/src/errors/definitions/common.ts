export const commonErrors = {
  malformedRequest: {
    status: 400,
    ko: "요청을 읽지 못했어요. 앱을 업데이트한 뒤 다시 시도해 주세요.",
    en: "We couldn't read that request. Update the app and try again.",
  },
  unauthenticated: {
    status: 401,
    ko: "로그인이 필요해요.",
    en: "Please sign in.",
  },
  accountDeleted: {
    status: 401,
    ko: "탈퇴한 계정이에요.",
    en: "Your account was deleted.",
  },
  forbidden: {
    status: 403,
    ko: "이 계정으로는 이용할 수 없어요. 삭제되었거나 권한이 바뀌었을 수 있어요.",
    en: "This account can't do that. It may have been deleted, or your access may have changed.",
  },
  notFound: {
    status: 404,
    ko: "찾는 정보가 없어요. 삭제되었을 수 있어요.",
    en: "We couldn't find that. It may have been deleted.",
  },
  bodyTooLarge: {
    status: 413,
    ko: "내용이 너무 길어요. 줄여서 다시 보내 주세요.",
    en: "That's too much to send at once. Shorten it and try again.",
  },
  idempotencyKeyReused: {
    status: 422,
    ko: "앞서 보낸 내용이 이미 저장됐어요. 확인한 뒤 다시 수정해 주세요.",
    en: "An earlier version of this was already saved. Check it, then edit it again.",
  },
  invalidInput: {
    status: 422,
    ko: "입력한 내용을 확인해 주세요.",
    en: "Please check what you entered.",
  },
  rateLimited: {
    status: 429,
    ko: "요청이 너무 많아요. {wait} 뒤에 다시 시도해 주세요.",
    en: "Too many requests. Try again in {wait}.",
  },
  // Released apps keep a queued edit only after a 429 or a 5xx, and proxies count a 5xx as an outage.
  appUpdateRequired: {
    status: 429,
    ko: "스토어에서 학원길을 업데이트해 주세요. 경보음과 위치 공유는 그대로 쓸 수 있어요.",
    en: "Update Hakwongil in your app store. The alarm and location sharing still work.",
  },
  internalError: {
    status: 500,
    ko: "문제가 생겼어요. 잠시 후 다시 시도해 주세요.",
    en: "Something went wrong. Try again in a moment.",
  },
  serviceUnavailable: {
    status: 503,
    ko: "지금은 서비스에 연결할 수 없어요. 잠시 후 다시 시도해 주세요.",
    en: "The service is unavailable right now. Try again in a moment.",
  },
};
