export const editQueue = {
  refusedTitle: "저장하지 못했어요: {{label}}",
  reopen: "고치기",
  discard: "버리기",
  discardTitle: "이 변경을 버릴까요?",
};
