// Shared by the Mascot component and scripts/generateImages.mts.

export const MASCOT_COLORS = {
  face: "#ffffff",
  feature: "#33364f",
  cap: "#f4b73f",
  cheek: "#ffcfb0",
  outline: { light: "#33364f", dark: "#5b6185" },
};

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** SVG path data in a 120 × 120 view box. */
export const MASCOT_PATHS = {
  trail: "M6 108q12-8 26-2t28 4 28-2 26-4",
  body: "M60 102C46 86 27 66 27 44a33 33 0 0 1 66 0c0 22-19 42-33 58z",
  cap: "M30 31a32.7 32.7 0 0 1 60 0zM90 31h13",
  mouth: "M52 58q8 8 16 0",
  eyes: createCirclePath(49, 46, 3.6) + createCirclePath(71, 46, 3.6),
  cheeks: createCirclePath(41, 56, 4.4) + createCirclePath(79, 56, 4.4),
};
