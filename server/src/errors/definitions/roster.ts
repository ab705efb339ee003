export const rosterErrors = {
  rosterEntryExists: {
    status: 409,
    ko: "이미 등록된 학생이에요.",
    en: "This student has already been added.",
  },
  rosterFull: {
    status: 422,
    ko: "학생을 더 등록할 수 없어요. 수납 기록이 없는 퇴원 학생을 먼저 삭제해 주세요.",
    en: "You can't add any more students. First delete some withdrawn students who have no payments.",
  },
  sheetEmpty: {
    status: 422,
    ko: "학생이 적힌 줄을 찾지 못했어요. 한 줄에 한 명씩 적혀 있는지 확인해 주세요.",
    en: "We found no rows with students. Check that each student has a row.",
  },
  sheetTooLarge: {
    status: 422,
    ko: "명단이 너무 커요. 1,000줄, 40열, 30만 자까지 읽을 수 있으니 나눠서 가져와 주세요.",
    en: "That list is too large. Split it into parts of up to 1,000 rows, 40 columns and 300,000 characters.",
  },
  sheetUnreadable: {
    status: 422,
    ko: "명단을 읽지 못했어요. 파일은 암호 없이 .xlsx나 .csv로 저장하고, 닫히지 않은 따옴표가 없는지 확인해 주세요.",
    en: "We couldn't read that list. Save files as .xlsx or .csv without a password, and check for an unclosed quotation mark.",
  },
  tooManyImportedClasses: {
    status: 422,
    ko: "반은 200개까지 만들 수 있어요. ‘반’으로 고른 열이 맞는지 확인해 주세요.",
    en: "An academy can have 200 classes. Check the column that you marked as Class.",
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
