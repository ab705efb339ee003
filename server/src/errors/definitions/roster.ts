export const rosterErrors = {
  rosterEntryExists: {
    status: 409,
    ko: "이미 등록된 학생이에요.",
    en: "This student has already been added.",
  },
  rosterFull: {
    status: 422,
    ko: "학생을 더 등록할 수 없어요. 퇴원한 학생을 먼저 삭제해 주세요.",
    en: "You can't add any more students. Delete some withdrawn students first.",
  },
  rosterEntryAlreadyLinked: {
    status: 422,
    ko: "이미 보호자와 연결된 학생이에요.",
    en: "This student is already linked to a family.",
  },
  invalidRosterInviteCode: {
    status: 422,
    ko: "초대 코드가 틀렸거나 더 이상 쓸 수 없어요. 학원에 새 코드를 요청해 주세요.",
    en: "That invite code is wrong or no longer valid. Ask the academy for a new one.",
  },
  childAlreadyOnRoster: {
    status: 422,
    ko: "이 아이는 이미 이 학원과 연결되어 있어요. 다른 아이를 골라 주세요.",
    en: "This child is already linked to this academy. Choose another child.",
  },
};
