export const DATA_SOURCES = [
  { name: "directory", icon: "school", tone: "primary" },
  { name: "tuition", icon: "cash", tone: "success" },
  { name: "regions", icon: "location", tone: "accent" },
  { name: "map", icon: "map", tone: "secondary" },
  { name: "boundaries", icon: "shapes", tone: "warning" },
  { name: "landmarks", icon: "train", tone: "neutral" },
] as const;

export const FONTS = [
  { name: "Pretendard", notice: "© 2021 Kil Hyung-jin · SIL Open Font License 1.1" },
  { name: "Jua", notice: "© 2018 The Jua Project Authors · SIL Open Font License 1.1" },
];

export const LIBRARIES_BY_LICENSE = {
  MIT: [
    "React",
    "React Native",
    "Expo",
    "React Navigation",
    "Reanimated",
    "Worklets",
    "Gesture Handler",
    "react-native-screens",
    "react-native-safe-area-context",
    "react-native-keyboard-controller",
    "react-native-svg",
    "node-qrcode",
    "react-native-webview",
    "Async Storage",
    "FlashList",
    "Ionicons",
    "TanStack Query",
    "Zustand",
    "React Hook Form",
    "i18next",
    "axios",
    "date-fns",
    "es-hangul",
    "Valibot",
  ],
  "BSD 2-Clause": ["Leaflet"],
  "BSD 3-Clause": ["protomaps-leaflet", "PMTiles"],
  ISC: ["Supercluster", "world-atlas"],
};
