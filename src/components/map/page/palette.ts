const LIGHT_PALETTE = {
  land: "#f4f2ed",
  water: "#b7d9ee",
  vegetation: "#d6e8c8",
  campus: "#f1ead2",
  building: "#e5e1d9",
  boundary: "#bdb5cc",
  rail: "#a3abd6",
  road: "#ffffff",
  roadCasing: "#dedad1",
  primaryRoad: "#fff3cf",
  motorway: "#fddba0",
  labelHalo: "#ffffff",
  cityLabel: "#33364f",
  minorLabel: "#646b82",
  waterLabel: "#3f6f99",
  stationLabel: "#274b8f",
  schoolLabel: "#86651f",
  parkLabel: "#3f7440",
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  land: "#1a1d27",
  water: "#12283f",
  vegetation: "#192b26",
  campus: "#27261f",
  building: "#252936",
  boundary: "#4d4a66",
  rail: "#4f5a8c",
  road: "#343949",
  roadCasing: "#161821",
  primaryRoad: "#474a55",
  motorway: "#5f533c",
  labelHalo: "#14161e",
  cityLabel: "#e6e8ee",
  minorLabel: "#a0a8b8",
  waterLabel: "#7fa8cf",
  stationLabel: "#a5c2f7",
  schoolLabel: "#c9b27a",
  parkLabel: "#86b892",
};

export const PALETTE_BY_SCHEME = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
