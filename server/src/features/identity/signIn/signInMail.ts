import type { Language } from "../../../domain/enums.ts";
import type { Mail } from "../../../integrations/mail/Mailer.ts";
import { CODE_LIFETIME_MINUTES } from "./limits.ts";

const MAIL_TEXT = {
  ko: {
    productName: "학원길",
    subjectPrefix: "[학원길] 인증번호",
    heading: "로그인 인증번호를 보내 드려요",
    instruction: `학원길 앱에 아래 번호를 입력해 주세요. ${CODE_LIFETIME_MINUTES}분 동안 한 번만 쓸 수 있어요.`,
    warning:
      "인증번호는 누구에게도 알려 주지 마세요. 요청한 적이 없다면 이 메일은 무시하셔도 돼요.",
  },
  en: {
    productName: "Hakwongil",
    subjectPrefix: "Your Hakwongil sign-in code is",
    heading: "Here is your sign-in code",
    instruction: `Enter this code in the Hakwongil app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    warning:
      "Don't share this code with anyone. If you didn't ask for it, you can ignore this email.",
  },
};

/** `code` is the only variable in the HTML, and holds digits only. */
export function createSignInMail(email: string, code: string, language: Language): Mail {
  const { productName, subjectPrefix, heading, instruction, warning } = MAIL_TEXT[language];
  return {
    to: email,
    subject: `${subjectPrefix} ${code}`,
    text: [heading, instruction, code, warning, productName].join("\n\n"),
    html: `<!doctype html>
<html lang="${language}">
  <body style="margin:0;padding:32px 16px;background:#f8f5f2;color:#33364f;font-family:sans-serif">
    <div style="max-width:420px;margin:auto;padding:28px;border-radius:20px;background:#fff;line-height:1.5;word-break:keep-all">
      <p style="margin:0;color:#2f5fd0;font-weight:bold">${productName}</p>
      <h1 style="margin:8px 0;font-size:22px">${heading}</h1>
      <p style="margin:0">${instruction}</p>
      <p style="margin:24px 0;padding:16px;border:2px dashed #5d8bf4;border-radius:14px;background:#eaf0fe;font-size:34px;font-weight:bold;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;color:#646b82;font-size:14px">${warning}</p>
    </div>
  </body>
</html>`,
  };
}
