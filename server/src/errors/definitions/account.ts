export const accountErrors = {
  invalidSignInCode: {
    status: 401,
    ko: "인증번호가 맞지 않아요. 메일에 적힌 번호를 다시 확인해 주세요.",
    en: "That code isn't right. Check the email and try again.",
  },
  expiredSignInCode: {
    status: 401,
    ko: "더 이상 쓸 수 없는 인증번호예요. 새 인증번호를 받아 주세요.",
    en: "That code is no longer valid. Request a new one.",
  },
  profileRequired: {
    status: 422,
    ko: "가입하려면 역할과 이름을 알려 주세요.",
    en: "Choose a role and a name to create your account.",
  },
  mailNotSent: {
    status: 503,
    ko: "메일을 보내지 못했어요. 주소를 확인하고 다시 시도해 주세요.",
    en: "We couldn't send the email. Check the address and try again.",
  },
  emailInUse: {
    status: 422,
    ko: "이미 가입된 주소예요. 다른 주소를 입력해 주세요.",
    en: "An account already uses that address. Enter another one.",
  },
  roleInUse: {
    status: 422,
    ko: "연결된 아이, 보호자 또는 학원이 있으면 학생과 어른 사이에서는 역할을 바꿀 수 없어요.",
    en: "You can't switch between student and adult while a child, guardian or academy is linked.",
  },
  unknownNeighborhood: {
    status: 422,
    ko: "동네를 찾지 못했어요. 목록에서 다시 골라 주세요.",
    en: "We couldn't find that neighborhood. Choose it from the list again.",
  },
  invalidPairingCode: {
    status: 422,
    ko: "코드가 틀렸거나 시간이 지났어요. 보호자께 새 코드를 받아 주세요.",
    en: "That code is wrong or too old. Ask your guardian for a new one.",
  },
  invalidGuardianInviteCode: {
    status: 422,
    ko: "초대 코드가 틀렸거나 더 이상 쓸 수 없어요. 새 코드를 받아 주세요.",
    en: "That invite code is wrong or no longer valid. Ask for a new one.",
  },
  childAlreadyPaired: {
    status: 422,
    ko: "이미 아이의 이메일 계정과 연결되어 있어요. 그 이메일로 로그인해 주세요.",
    en: "This child is already paired with an email account. Sign in with that email.",
  },
  studentAlreadyPaired: {
    status: 422,
    ko: "이미 보호자와 연결되어 있어요.",
    en: "You're already paired with a guardian.",
  },
  alreadyGuardian: {
    status: 422,
    ko: "이미 이 아이의 보호자예요. 이 코드는 초대할 분께 보내 주세요.",
    en: "You're already this child's guardian. Send the code to the person you're inviting.",
  },
  primaryGuardianNotRemovable: {
    status: 422,
    ko: "대표 보호자는 연결을 해제할 수 없어요.",
    en: "The primary guardian can't be removed.",
  },
  tooManyNotes: {
    status: 422,
    ko: "학원 메모가 가득 찼어요. 몇 개를 지운 뒤 다시 저장해 주세요.",
    en: "Your academy notes are full. Delete a few and try again.",
  },
  tooManyFavorites: {
    status: 422,
    ko: "관심 학원이 가득 찼어요. 몇 곳을 정리한 뒤 다시 담아 주세요.",
    en: "Your favorites are full. Remove a few and try again.",
  },
};
