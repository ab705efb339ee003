export const permissions = {
  location: {
    permissionDenied: {
      title: "위치 권한이 필요해요",
      message: "설정에서 학원길의 위치 권한을 허용해 주세요.",
    },
    approximatePermission: {
      title: "정확한 위치가 필요해요",
      message: "설정의 위치 권한에서 ‘정확한 위치’를 켜 주세요.",
    },
    servicesOff: {
      title: "휴대폰의 위치 기능이 꺼져 있어요",
      message: "설정에서 위치 서비스를 켜 주세요.",
    },
    timeout: { title: "위치를 찾지 못했어요", message: "창가나 건물 입구에서 다시 해 보세요." },
    poorAccuracy: {
      title: "위치가 정확하지 않아요",
      message: "Wi-Fi를 켜거나 창가로 가서 다시 해 보세요.",
    },
    mocked: { title: "실제 위치가 아니에요", message: "위치를 바꾸는 앱을 끄고 다시 해 보세요." },
  },
  cameraDenied: {
    title: "카메라 권한이 필요해요",
    message: "QR 코드를 찍으려면 설정에서 카메라를 허용해 주세요.",
  },
};
