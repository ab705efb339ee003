import { COLORS_BY_SCHEME, HTML_FONT_FAMILY } from "../../constants/theme";

export const PDF_COLORS = COLORS_BY_SCHEME.light;

// iOS drops backgrounds without print-color-adjust. A linked font can print blank, so only
// system fonts are named.
export const PDF_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { font-size: 12px; -webkit-text-size-adjust: none; }
body {
  padding: 3.6rem 3.6rem 0; color: ${PDF_COLORS.text}; line-height: 1.4;
  font-family: ${HTML_FONT_FAMILY};
  font-variant-numeric: tabular-nums; word-break: keep-all; overflow-wrap: anywhere;
}
header { padding-bottom: 1.2rem; border-bottom: 0.15rem dashed ${PDF_COLORS.primary}; }
h1 { font-size: 2.3rem; }
h2 { font-size: 1.3rem; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 1rem; }
.spread > :last-child { flex-shrink: 0; }
.brand { color: ${PDF_COLORS.primaryText}; font-size: 1.3rem; }
.muted, footer, tbody th { color: ${PDF_COLORS.textMuted}; }
.clamped { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; }
.line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
table { width: 100%; margin-top: 1rem; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 0.65rem 0.5rem; text-align: center; }
thead th { padding: 1rem 0.5rem; font-size: 1.1rem; }
thead td { width: 9.5rem; font-size: 0.9rem; }
thead td, tbody th { padding-left: 1rem; text-align: left; font-weight: 400; }
tbody tr { border-top: 1px solid ${PDF_COLORS.border}; }
tbody tr:last-child { background: ${PDF_COLORS.background}; }
.total { display: block; margin: 0.3rem 0; font-size: 1.45rem; }
.tag { display: inline-block; margin-bottom: 0.4rem; padding: 0.15rem 0.7rem; border-radius: 0.6rem; font-size: 0.9rem; }
section { margin-top: 2rem; padding: 1.4rem; border: 1px solid ${PDF_COLORS.border}; border-radius: 1.2rem; }
section p { margin-top: 0.8rem; }
.bar { display: flex; gap: 0.15rem; height: 0.8rem; margin-top: 0.3rem; }
.dot { display: inline-block; width: 0.7rem; height: 0.7rem; margin: 0 0.3rem 0 0.8rem; }
.fee { border-radius: 0.4rem; background: ${PDF_COLORS.primary}; }
.extras { border-radius: 0.4rem; background: ${PDF_COLORS.accent}; }
footer { margin-top: 1.6rem; font-size: 0.9rem; line-height: 1.6; }
`;
