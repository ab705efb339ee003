export const verificationErrors = {
  invalidBusinessNumber: {
    status: 422,
    ko: "올바른 사업자등록번호가 아니에요. 숫자를 다시 확인해 주세요.",
    en: "That isn't a valid business number. Check the digits.",
  },
  invalidRoadAddress: {
    status: 422,
    ko: "'삼성로 212'처럼 도로명과 건물 번호를 입력해 주세요.",
    en: "Enter the road name and building number, such as 삼성로 212.",
  },
  alreadyVerified: {
    status: 409,
    ko: "이미 인증한 학원이에요.",
    en: "You already verified this academy.",
  },
  listingNotVerifiable: {
    status: 422,
    ko: "운영 중인 학원만 인증할 수 있어요. 학원을 다시 선택하거나 직접 등록해 주세요.",
    en: "Only an open academy can be verified. Choose the academy again, or add it yourself.",
  },
  entranceFarFromBuilding: {
    status: 422,
    ko: "학원 건물에서 300m 넘게 떨어진 곳이에요. 지도에서 학원 입구를 골라 주세요.",
    en: "That's over 300 m from your academy's building. Choose its entrance on the map.",
  },
  entranceFarFromDong: {
    status: 422,
    ko: "학원이 있는 동네에서 5km 넘게 떨어진 곳이에요. 지도에서 학원 입구를 골라 주세요.",
    en: "That's over 5 km from your academy's neighborhood. Choose its entrance on the map.",
  },
  entranceOutsideProvince: {
    status: 422,
    ko: "학원이 있는 시·도를 벗어난 곳이에요. 지도에서 학원 입구를 골라 주세요.",
    en: "That's outside your academy's city or province. Choose its entrance on the map.",
  },
  duplicateClassName: {
    status: 409,
    ko: "같은 이름의 반이 이미 있어요.",
    en: "A class with that name already exists.",
  },
  listingLimitReached: {
    status: 422,
    ko: "더 추가할 수 없어요. 쓰지 않는 항목을 먼저 삭제해 주세요.",
    en: "You can't add any more. Delete one that you no longer use first.",
  },
};
