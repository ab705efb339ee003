import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const more: Translation<typeof ko.more> = {
  subtitle: "Your account and settings",
  guestTitle: "Do more with an account",
  guestMessage: "Save favorites, track spending and get attendance alerts.",
  activity: "Activity",
  staff: "For academy staff",
  settings: "Settings",
  about: "About Hakwongil",
  version: "Version",
  theme: {
    title: "Theme",
    system: "System",
    light: "Light",
    dark: "Dark",
  },
  language: {
    title: "Language",
    system: "System",
    ko: "한국어",
    en: "English",
  },
  credits: {
    title: "Sources and licenses",
    data: "Public data",
    accuracy:
      "Listings are adapted from published data and may differ from reality. Confirm details with the academy.",
    directory: {
      title: "Academy directory",
      body: "NEIS Open Education Data Portal; Seoul Open Data Plaza",
    },
    tuition: {
      title: "Tuition",
      body: "NEIS; provincial offices of education, including Incheon's",
    },
    regions: {
      title: "Neighborhoods and positions",
      body: "Ministry of Land, Infrastructure and Transport; Gyeonggi Data Dream; Road Name Address database, processed by GIS Developer",
    },
    map: {
      title: "Map",
      body: "© OpenMapTiles © OpenStreetMap contributors (ODbL); Natural Earth",
    },
    boundaries: {
      title: "Boundaries",
      body: "Statistics Korea SGIS (KOGL Type 1), processed by vuski/admdongkor (CC BY 4.0)",
    },
    landmarks: {
      title: "Stations and schools",
      body: "Korea National Railway; Korea Institute of Educational Facility Safety",
    },
    fonts: "Fonts",
    libraries: "Open-source libraries",
  },
};
