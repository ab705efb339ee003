export const favorites = {
  title: "관심 학원",
  add: "관심 학원에 담기",
  remove: "관심 학원에서 빼기",
  added: "관심 학원에 담았어요.",
  removed: "관심 학원에서 뺐어요.",
  hint: "원장님이 학원비를 바꾸면 알려 드려요.",
  notedAcademies: "메모한 학원",
  emptyTitle: "아직 관심 학원이 없어요",
  emptyMessage: "마음에 드는 학원에서 하트를 눌러 보세요. 학원비가 바뀌면 알려 드려요.",
  search: "학원 찾아보기",
};
