export const billingErrors = {
  invoiceChanged: {
    status: 409,
    ko: "청구서가 방금 바뀌어서 기록하지 않았어요. 남은 금액을 다시 확인해 주세요.",
    en: "This invoice has just changed, so nothing was recorded. Check its balance again.",
  },
  studentFeeChanged: {
    status: 409,
    ko: "그사이 학원비 항목이 바뀌었어요. 바뀐 내용을 확인하고 다시 저장해 주세요.",
    en: "These fee items have just changed. Check them, then save again.",
  },
  amountExceedsInvoice: {
    status: 422,
    ko: "청구서에 남은 금액과 맞지 않아요. 금액을 다시 확인해 주세요.",
    en: "That amount doesn't fit what is left on the invoice. Check it again.",
  },
  chargeExists: {
    status: 409,
    ko: "이름과 금액이 같은 항목이 이미 청구서에 있어요. 한 번 더 청구하려면 이름을 다르게 적어 주세요.",
    en: "The invoice already has an item with this name and amount. To charge it again, use another name.",
  },
  billingDateInFuture: {
    status: 422,
    ko: "아직 오지 않은 날짜로는 기록할 수 없어요.",
    en: "You can't record this for a future date.",
  },
  paymentRefunded: {
    status: 422,
    ko: "이미 환불한 금액이 있어요. 환불 기록을 먼저 취소해 주세요.",
    en: "Part of this was refunded. Reverse the refund first.",
  },
  rosterEntryHasPayments: {
    status: 422,
    ko: "수납 기록은 5년 동안 보관해야 해서 이 학생은 삭제할 수 없어요. 퇴원으로 처리해 주세요.",
    en: "Payment records are kept for five years, so this student can't be deleted. Withdraw them instead.",
  },
};
