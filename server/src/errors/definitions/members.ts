export const memberErrors = {
  invalidMemberInviteCode: {
    status: 422,
    ko: "직원 초대 코드가 틀렸거나 더 이상 쓸 수 없어요. 원장님께 새 코드를 요청해 주세요.",
    en: "That staff invite code is wrong or no longer valid. Ask the director for a new one.",
  },
  memberInviteNotFound: {
    status: 404,
    ko: "이미 수락했거나 취소된 초대예요. 목록을 확인해 주세요.",
    en: "That invite was already accepted or cancelled. Check the list.",
  },
  alreadyMember: {
    status: 422,
    ko: "이미 이 학원에서 함께 일하고 있어요. 이 코드는 초대받은 분이 쓸 수 있어요.",
    en: "You already work at this academy. The invited person can still use the code.",
  },
  ownerMembershipFixed: {
    status: 403,
    ko: "원장님은 학원을 넘기거나 계정을 닫아야 역할을 내려놓을 수 있어요.",
    en: "A director steps down only by transferring the academy or closing its account.",
  },
};
