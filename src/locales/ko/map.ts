export const map = {
  loadFailed: "지도를 열지 못했어요",
  outlineNotice: "도로가 없는 간단한 지도예요",
  zoomIn: "지도 확대",
  zoomOut: "지도 축소",
};
