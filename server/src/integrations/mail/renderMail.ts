import escapeHtml from "escape-html";
import type { Language } from "../../domain/enums.ts";
import type { Mail } from "./Mailer.ts";

const PRODUCT_NAME = { ko: "학원길", en: "Hakwongil" };

/** Every field is plain text. */
interface MailContent {
  subject: string;
  heading: string;
  message: string;
  code?: string;
  footnote: string;
}

function renderCodeBox(code: string): string {
  return `<p style="margin:24px 0 0;padding:16px;border:2px dashed #5d8bf4;border-radius:14px;background:#eaf0fe;font-size:34px;font-weight:bold;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;
}

export function renderMail(to: string, language: Language, content: MailContent): Mail {
  const { subject, heading, message, code, footnote } = content;
  const productName = PRODUCT_NAME[language];
  return {
    to,
    subject,
    text: [heading, message, code, footnote, productName].filter(Boolean).join("\n\n"),
    html: `<!doctype html>
<html lang="${language}">
  <body style="margin:0;padding:32px 16px;background:#f8f5f2;color:#33364f;font-family:sans-serif">
    <div style="max-width:420px;margin:auto;padding:28px;border-radius:20px;background:#fff;line-height:1.5;word-break:keep-all">
      <p style="margin:0;color:#2f5fd0;font-weight:bold">${productName}</p>
      <h1 style="margin:8px 0;font-size:22px">${escapeHtml(heading)}</h1>
      <p style="margin:0;white-space:pre-line">${escapeHtml(message)}</p>
      ${code ? renderCodeBox(code) : ""}
      <p style="margin:24px 0 0;color:#646b82;font-size:14px">${escapeHtml(footnote)}</p>
    </div>
  </body>
</html>`,
  };
}
