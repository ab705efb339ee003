export const verification = {
  businessNo: "사업자등록번호",
  representativeName: "대표자 이름",
  openingDate: "개업일",
  submittedAt: "신청 일시",
  details: "신청 내용",
  retry: "고쳐서 다시 신청하기",
  withdraw: "신청 철회하기",
  withdrawTitle: "인증 신청을 철회할까요?",
  withdrawMessage: "입력한 사업자 정보가 삭제돼요. 언제든 다시 신청할 수 있어요.",
  withdrawConfirm: "철회",
  intro: {
    title: "우리 학원을 인증해 주세요",
    message: "사업자등록증만 있으면 바로 신청할 수 있어요.",
    start: "학원 인증하기",
    benefits: "인증하면 할 수 있어요",
    listing: {
      title: "인증 배지와 학원 정보 관리",
      caption: "소개, 학원비, 시간표를 직접 고쳐요",
    },
    inquiries: {
      title: "상담 문의 받기",
      caption: "문의부터 등록까지 놓치지 않아요",
    },
    students: {
      title: "출결과 납부 관리",
      caption: "등·하원과 납부일을 학부모에게 알려요",
    },
  },
  status: {
    pending: "확인 중",
    verified: "인증 완료",
    rejected: "인증 안 됨",
  },
  steps: {
    submitted: "신청 접수",
    registryCheck: "국세청 확인",
    listingCheck: "학원 확인",
  },
  stepState: {
    done: "완료",
    current: "진행 중",
    upcoming: "대기",
  },
  reason: {
    registryCheck: {
      title: "국세청 응답을 기다리고 있어요",
      message:
        "지금은 국세청에 연결되지 않아요. 자동으로 다시 확인하고, 결과가 나오면 알림으로 알려 드릴게요.",
    },
    operatorReview: {
      title: "운영팀이 확인하고 있어요",
      message:
        "사업자 정보는 확인했어요. 이 학원의 사업자가 맞는지 살펴본 뒤 알림으로 알려 드릴게요.",
    },
    closed: {
      title: "폐업한 사업자예요",
      message:
        "국세청에 폐업으로 등록된 번호예요. 지금 운영 중인 사업자의 번호로 다시 신청해 주세요.",
    },
    suspended: {
      title: "휴업 중인 사업자예요",
      message: "국세청에 휴업으로 등록된 번호예요. 재개업 신고를 마친 뒤 다시 신청해 주세요.",
    },
    unregistered: {
      title: "등록되지 않은 번호예요",
      message: "국세청에서 이 번호를 찾지 못했어요. 새로 등록한 사업자는 조회까지 1~2일 걸려요.",
    },
    mismatch: {
      title: "사업자 정보가 일치하지 않아요",
      message:
        "대표자 이름이나 개업일이 국세청 정보와 달라요. 사업자등록증에 적힌 그대로 입력해 주세요.",
    },
    declined: {
      title: "신청이 승인되지 않았어요",
      message: "운영팀이 남긴 사유를 확인해 주세요.",
    },
    revoked: {
      title: "학원 인증이 취소되었어요",
      message:
        "학원 계정이 닫혔어요. 운영팀이 남긴 사유를 확인하고, 잘못되었다면 30일 안에 알려 주세요.",
    },
  },
  form: {
    title: "학원 인증",
    academySection: "어느 학원을 운영하세요?",
    listed: "목록에서 찾기",
    unlisted: "직접 등록",
    academy: "학원",
    academyPlaceholder: "학원 이름으로 찾기",
    addUnlisted: "목록에 없으면 직접 등록",
    alreadyOwned: "이미 다른 계정이 인증한 학원이에요.",
    alreadyOwnedCaption: "신청하면 운영팀이 실제 운영자를 확인해요.",
    businessSection: "사업자등록증 정보",
    businessNoError: {
      length: "숫자 10자리를 입력해 주세요.",
      checksum: "올바른 사업자등록번호가 아니에요. 숫자를 다시 확인해 주세요.",
    },
    openingDatePlaceholder: "예: 20190304",
    openingDateHint: "사업자등록증의 ‘개업 연월일’이에요.",
    invalidDate: "20190304 또는 2019.3.4처럼 실제 있는 날짜를 입력해 주세요.",
    futureDate: "오늘 이후의 날짜는 입력할 수 없어요.",
    privacyNote: "사업자 정보는 국세청 조회와 학원 인증에만 쓰고, 학부모에게 공개하지 않아요.",
    offline: "인터넷에 연결되면 신청할 수 있어요.",
    throttled: "신청 횟수를 넘었어요. 24시간 뒤에 다시 시도해 주세요.",
    submit: "인증 신청",
  },
  newListing: {
    type: "종류",
    note: "공부방과 새로 연 학원은 목록에 없을 수 있어요. 운영팀이 승인하면 검색에 공개돼요.",
    name: "학원·공부방 이름",
    neighborhood: "동네",
    roadAddress: "도로명과 건물 번호",
    roadAddressPlaceholder: "예: 삼성로 212",
    roadAddressHint: "공부방의 동·호수는 저장하지도, 공개하지도 않아요.",
    registrationNumber: "교육청 등록·신고번호",
    registrationNumberHint: "등록증명서나 신고증명서의 번호예요. 학원 정보에 표시돼요.",
  },
};
