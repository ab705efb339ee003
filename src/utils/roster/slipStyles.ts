import { COLORS_BY_SCHEME, HTML_FONT_FAMILY } from "../../constants/theme";

const COLORS = COLORS_BY_SCHEME.light;

// iOS and Android print an A4 page at different pixel widths, so every length is relative to it.
export const SLIP_STYLES = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { -webkit-text-size-adjust: none; }
  body { color: ${COLORS.text}; font: 1.6vw/1.35 ${HTML_FONT_FAMILY}; word-break: keep-all; overflow-wrap: anywhere; }
  section { display: flex; flex-wrap: wrap; padding: 4vw 4vw 0; page-break-inside: avoid; }
  section + section { page-break-before: always; }
  article { display: flex; flex-direction: column; justify-content: space-between; width: 50%; height: 32.5vw;
    padding: 2vw 2.4vw; overflow: hidden; border: 0.1vw dashed ${COLORS.textMuted}; }
  h1, h2 { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  h1 { font-size: 2.6vw; }
  h2 { color: ${COLORS.primaryText}; font-size: 1.7vw; }
  small { display: block; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  small, footer { color: ${COLORS.textMuted}; font-size: 1.4vw; }
  main { display: flex; align-items: center; gap: 1vw; }
  svg { flex: none; width: 17vw; margin-left: -1.5vw; }
  dl { display: flex; justify-content: space-between; align-items: baseline; margin-top: 0.7vw;
    padding: 0.4vw 1vw; border-radius: 0.8vw; background: ${COLORS.primarySoft}; }
  dt { font-size: 1.3vw; }
  dd { font-size: 1.8vw; font-weight: 700; white-space: nowrap; }
`;
