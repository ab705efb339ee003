// Renders assets/images/ with Chromium. Run: npx tsx scripts/generateImages.mts
import { chromium } from "@playwright/test";
import { findChromiumPath } from "../e2e/support/chromium";
import { MASCOT_COLORS, MASCOT_PATHS } from "../src/constants/mascot";
import { COLORS_BY_SCHEME } from "../src/constants/theme";

const { primary } = COLORS_BY_SCHEME.light;
const { face, feature, cap, cheek, outline } = MASCOT_COLORS;

function drawTrail(color: string): string {
  return `<path d="${MASCOT_PATHS.trail}" stroke="${color}" stroke-width="3" stroke-dasharray="3 8"/>`;
}

function drawMascot(outlineColor: string): string {
  return `
    <path d="${MASCOT_PATHS.body}" fill="${face}" stroke="${outlineColor}" stroke-width="4"/>
    <path d="${MASCOT_PATHS.cap}" fill="${cap}" stroke="${outlineColor}" stroke-width="4"/>
    <path d="${MASCOT_PATHS.mouth}" stroke="${feature}" stroke-width="3.5"/>
    <path d="${MASCOT_PATHS.eyes}" fill="${feature}"/>
    <path d="${MASCOT_PATHS.cheeks}" fill="${cheek}"/>`;
}

// Android reads only the alpha channel of a notification icon and a themed icon.
const SILHOUETTE = `
  <mask id="silhouette">
    <path d="${MASCOT_PATHS.body}" fill="white" stroke="white" stroke-width="4"/>
    <path d="${MASCOT_PATHS.cap}" fill="white" stroke="white" stroke-width="4"/>
    <path d="M20 35h80" stroke="black" stroke-width="4"/>
    <path d="${MASCOT_PATHS.mouth}" stroke="black" stroke-width="5"/>
    <path d="${MASCOT_PATHS.eyes}" fill="black" stroke="black" stroke-width="2"/>
  </mask>
  <rect width="120" height="120" fill="white" mask="url(#silhouette)"/>`;

const ICON_BACKGROUND = `<rect x="-20" y="-20" width="160" height="160" fill="${primary}"/>`;

// A launcher may crop an adaptive icon to the central circle of 66/108 of its width.
const ADAPTIVE_VIEW_BOX = "-31 -33 184 184";

const IMAGES = [
  {
    name: "icon",
    size: 1024,
    viewBox: "-9 -9 138 138",
    content: ICON_BACKGROUND + drawTrail(face) + drawMascot(outline.light),
  },
  {
    name: "adaptive-icon",
    size: 1024,
    viewBox: ADAPTIVE_VIEW_BOX,
    content: drawMascot(outline.light),
  },
  { name: "monochrome-icon", size: 1024, viewBox: ADAPTIVE_VIEW_BOX, content: SILHOUETTE },
  { name: "notification-icon", size: 96, viewBox: "10 4 104 104", content: SILHOUETTE },
  {
    name: "splash",
    size: 768,
    viewBox: "0 0 120 120",
    content: drawTrail(primary) + drawMascot(outline.light),
  },
  {
    name: "splash-dark",
    size: 768,
    viewBox: "0 0 120 120",
    content: drawTrail(COLORS_BY_SCHEME.dark.primary) + drawMascot(outline.dark),
  },
];

const browser = await chromium.launch({ executablePath: findChromiumPath() });
for (const { name, size, viewBox, content } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <svg viewBox="${viewBox}" fill="none" stroke-linecap="round" stroke-linejoin="round"
      style="position: fixed; inset: 0">${content}</svg>`);
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
