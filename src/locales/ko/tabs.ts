export const tabs = {
  Search: "찾기",
  Compare: "비교",
  MyFamily: "우리 가족",
  MyAcademy: "우리 학원",
  More: "더보기",
};
