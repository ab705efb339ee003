import escapeHtml from "escape-html";
import type { Language } from "../../../domain/enums.ts";

/** The frame of a public page. `title` and `bodyHtml` are not escaped. */
export function renderPage(title: string, bodyHtml: string, language: Language = "ko"): string {
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>
    body { margin: 0; padding: 16px; background: #f8f5f2; color: #33364f; font: 16px/1.5 sans-serif; word-break: keep-all }
    section { max-width: 480px; margin: 0 auto 16px; padding: 24px; border-radius: 20px; background: #fff }
    h1 { margin: 0; font-size: 22px }
    h2 { margin: 0; font-size: 17px }
    a { display: block; margin-top: 8px; padding: 12px; border: 2px dashed #5d8bf4; border-radius: 14px; color: #2f5fd0; font-weight: bold; text-align: center }
    a.filled { border: 2px solid #2f5fd0; background: #2f5fd0; color: #fff; text-decoration: none }
    code { display: block; font-size: 26px; font-weight: bold; letter-spacing: 2px; text-align: center; -webkit-user-select: all; user-select: all }
    nav { display: flex; justify-content: center; gap: 8px; margin-bottom: 16px }
    nav a { margin: 0; padding: 8px 20px }
    article { margin-top: 24px }
    article p { margin: 6px 0 0; overflow-wrap: anywhere }
    .bullet { padding-left: 0.65em; text-indent: -0.65em }
    article p, small { color: #646b82 }
    .summary { padding: 12px 16px; border-radius: 12px; background: #eaf0fe; color: #2f5fd0; font-weight: bold }
  </style>
</head>
<body>
${bodyHtml}
</body>
</html>`;
}

/** A page in Korean, then English. `renderContent` returns HTML. */
export function renderBilingualPage(
  title: string,
  renderContent: (language: Language) => string,
): string {
  return renderPage(
    title,
    `<nav><a href="#ko">한국어</a><a href="#en" lang="en">English</a></nav>
<div id="ko">${renderContent("ko")}</div>
<div id="en" lang="en">${renderContent("en")}</div>`,
  );
}

function renderLine(line: string): string {
  return `<p${line.startsWith("•") ? ' class="bullet"' : ""}>${escapeHtml(line)}</p>`;
}

/** `title` and `body` are plain text. */
export function renderArticle(title: string, body: string): string {
  const bodyHtml = body.split("\n").map(renderLine).join("");
  return `<article><h2>${escapeHtml(title)}</h2>${bodyHtml}</article>`;
}
