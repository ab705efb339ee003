import { COLORS_BY_SCHEME, HTML_FONT_FAMILY } from "../../constants/theme";

export const POSTER_COLORS = COLORS_BY_SCHEME.light;

// iOS and Android print an A4 page at different pixel widths, so every length is relative to it.
export const POSTER_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body {
  display: flex; flex-direction: column; align-items: center; justify-content: space-between;
  height: 135vw; padding: 7vw 8vw 0; overflow: hidden;
  color: ${POSTER_COLORS.text}; background: ${POSTER_COLORS.surface}; text-align: center; line-height: 1.3;
  font-family: ${HTML_FONT_FAMILY};
  word-break: keep-all; overflow-wrap: anywhere;
}
svg { display: block; }
.mascot { width: 17vw; margin: 0 auto; }
h1 { margin-top: 1vw; font-size: 7vw; }
h2 {
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
  margin-top: 1vw; color: ${POSTER_COLORS.primaryText}; font-size: 3.8vw;
}
.code { width: 56vw; padding: 1.5vw; border: 0.6vw dashed ${POSTER_COLORS.primary}; border-radius: 5vw; }
ol { display: flex; gap: 2vw; width: 100%; padding: 0; list-style: none; }
li { flex: 1; padding: 2.2vw 2vw; border-radius: 2.5vw; background: ${POSTER_COLORS.primarySoft}; font-size: 2.6vw; font-weight: 600; }
li b { display: block; margin-bottom: 0.5vw; color: ${POSTER_COLORS.primaryText}; font-size: 3.6vw; }
footer { color: ${POSTER_COLORS.textMuted}; font-size: 2.3vw; }
footer small { display: block; margin-top: 1vw; font-size: 1.8vw; }
`;
