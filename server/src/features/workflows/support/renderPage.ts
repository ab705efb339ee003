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
    ul { margin-bottom: 0; padding-left: 20px; color: #646b82; font-size: 14px }
  </style>
</head>
<body>
${bodyHtml}
</body>
</html>`;
}
