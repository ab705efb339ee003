const LIGHT_COLORS = {
  background: "#f8f5f2",
  surface: "#ffffff",
  neutralSoft: "#f1efec",
  neutralText: "#646b82",
  border: "#e2e2e2",
  text: "#33364f",
  textMuted: "#646b82",
  onPrimary: "#ffffff",
  primary: "#5d8bf4",
  primaryText: "#2f5fd0",
  primarySoft: "#eaf0fe",
  secondaryText: "#6a4fc0",
  secondarySoft: "#f0ecfb",
  accent: "#f97316",
  accentText: "#b8480a",
  accentSoft: "#fff0e4",
  successText: "#0b7a55",
  successSoft: "#e2f7ee",
  warningText: "#8a5d00",
  warningSoft: "#fdf3dc",
  dangerText: "#c0363a",
  dangerSoft: "#fdeaea",
  backdrop: "#0f111788",
  shadow: "#33364f0f",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: "#0f1117",
  surface: "#181b24",
  neutralSoft: "#232733",
  neutralText: "#b0b7c3",
  border: "#2a2d36",
  text: "#f8f9fa",
  textMuted: "#b0b7c3",
  onPrimary: "#0f1117",
  primary: "#6ea8fe",
  primaryText: "#6ea8fe",
  primarySoft: "#1c2942",
  secondaryText: "#a58cff",
  secondarySoft: "#272444",
  accent: "#ff8b3d",
  accentText: "#ff8b3d",
  accentSoft: "#38261c",
  successText: "#3ddc97",
  successSoft: "#16322c",
  warningText: "#f4c04e",
  warningSoft: "#352e1d",
  dangerText: "#ff7572",
  dangerSoft: "#3a2126",
  backdrop: "#000000aa",
  shadow: "#00000000",
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The alarm and the fake call look the same in both themes. */
export const FULL_SCREEN_COLORS = {
  text: "#ffffff",
  textMuted: "#d5d9e3",
  control: "#ffffff26",
  panel: "#00000040",
  onSelected: "#14171f",
  alarm: "#b3161c",
  alarmStopped: "#3f4466",
  alarmSafe: "#0b7a55",
  alarmGradient: ["#d92027", "#8f1015"],
  callGradient: ["#35496b", "#2d2f4f", "#14171f"],
  acceptCall: "#24a849",
  endCall: "#f03b30",
} as const;

/** A pair of colors with 4.5:1 contrast: `${tone}Text` on `${tone}Soft`. */
export type Tone =
  "neutral" | "primary" | "secondary" | "accent" | "success" | "warning" | "danger";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = {
  tag: 8,
  input: 12,
  button: 14,
  card: 16,
  hero: 20,
  sheet: 24,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

export const MAX_CONTENT_WIDTH = 640;
export const TAB_BAR_HEIGHT = 64;
/** The space that stays visible below a focused input, for its hint or error. */
export const FOCUSED_INPUT_MARGIN = 44;

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 1.6;
/** The limit for text that cannot wrap: large figures, and labels in charts, grids and tabs. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

export const DURATION_MS = {
  selection: 200,
  sheet: 220,
  theme: 250,
  bar: 800,
  skeleton: 900,
} as const;

export const DASHED_BORDER = { borderWidth: 1.5, borderStyle: "dashed" } as const;

export const FONT_FAMILY = {
  regular: "Pretendard-Regular",
  semiBold: "Pretendard-SemiBold",
  bold: "Pretendard-Bold",
  display: "Jua-Regular",
} as const;

/** The Korean system fonts, for the map page and PDFs, which cannot load the app's font files. */
export const HTML_FONT_FAMILY =
  '-apple-system, "Apple SD Gothic Neo", "Noto Sans CJK KR", sans-serif';

export const TYPOGRAPHY = {
  figure: { fontFamily: FONT_FAMILY.bold, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16 },
} as const;
