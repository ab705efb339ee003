import { getLanguage } from "../locales/i18n";
import { escapeHtml } from "./escapeHtml";

interface DocumentContent {
  title?: string;
  styles: string;
  bodyHtml: string;
}

export function renderHtmlDocument({ title, styles, bodyHtml }: DocumentContent): string {
  const titleHtml = title === undefined ? "" : `<title>${escapeHtml(title)}</title>`;
  return `<!DOCTYPE html>
<html lang="${getLanguage()}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${titleHtml}
  <style>${styles}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
