export const appUpdate = {
  title: "업데이트가 필요해요",
  message: "스토어에서 학원길을 새 버전으로 업데이트해 주세요. 안심 도구는 지금도 쓸 수 있어요.",
  kioskMessage: "학원길을 업데이트해야 여기서 출석할 수 있어요. 선생님께 말해 주세요.",
  unsavedEdits: "아직 보내지 못한 변경 {{count}}건을 보관 중이에요",
  unsavedEditsCaption: "앱을 지우지 않고 업데이트하면 그대로 남아요.",
  openStore: "업데이트하기",
};
