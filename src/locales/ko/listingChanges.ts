export const listingChanges = {
  name: { label: "학원 이름", change: "이름 변경" },
  address: { label: "주소", change: "주소 변경" },
  change: "변경",
  newName: "새 이름",
  sameName: "지금 이름과 같아요.",
  note: "교육청에 등록한 내용과 같은지 운영팀이 확인한 뒤에 바뀌어요. 결과는 알림으로 알려 드려요.",
  submit: "변경 요청하기",
  status: {
    pending: "운영팀이 확인하고 있어요",
    approved: "요청한 대로 바꿨어요",
    rejected: "변경이 승인되지 않았어요",
  },
  reason: "{{value}}\n사유: {{operatorNote}}",
  withdraw: "철회",
  withdrawTitle: "변경 요청을 철회할까요?",
};
