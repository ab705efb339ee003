export const more = {
  subtitle: "내 정보와 앱 설정",
  guestTitle: "로그인하면 더 편해요",
  guestMessage: "관심 학원을 모아 두고, 교육비와 등·하원 알림을 챙겨 보세요.",
  activity: "내 활동",
  staff: "학원 관계자",
  settings: "설정",
  about: "학원길 정보",
  version: "앱 버전",
  theme: {
    title: "화면 테마",
    system: "휴대폰 설정",
    light: "밝게",
    dark: "어둡게",
  },
  language: {
    title: "언어",
    system: "휴대폰 설정",
    ko: "한국어",
    en: "English",
  },
  credits: {
    title: "데이터 출처와 라이선스",
    data: "공공 데이터",
    accuracy:
      "공개된 자료를 가공한 정보라 실제와 다를 수 있어요. 등록 전에 학원에 꼭 확인해 주세요.",
    directory: {
      title: "학원·교습소 정보",
      body: "나이스(NEIS) 교육정보 개방 포털, 서울 열린데이터광장",
    },
    tuition: {
      title: "교습비",
      body: "나이스(NEIS), 인천광역시교육청 등 시도 교육청 공개 자료",
    },
    regions: {
      title: "동네와 위치",
      body: "국토교통부 법정동코드, 경기데이터드림, 도로명주소 DB(GIS Developer 가공)",
    },
    map: {
      title: "지도",
      body: "© OpenMapTiles © OpenStreetMap contributors (ODbL), Natural Earth",
    },
    boundaries: {
      title: "행정 경계",
      body: "통계청 SGIS(공공누리 제1유형), vuski/admdongkor 가공(CC BY 4.0)",
    },
    landmarks: {
      title: "역과 학교",
      body: "국가철도공단, 한국교육시설안전원",
    },
    fonts: "글꼴",
    libraries: "오픈소스 라이브러리",
  },
};
