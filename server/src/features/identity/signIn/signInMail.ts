import type { Language } from "../../../domain/enums.ts";
import type { Mail } from "../../../integrations/mail/Mailer.ts";
import { renderMail } from "../../../integrations/mail/renderMail.ts";
import { CODE_LIFETIME_MINUTES } from "./limits.ts";

export function createSignInMail(email: string, code: string, language: Language): Mail {
  const text = {
    ko: {
      subject: `[학원길] 인증번호 ${code}`,
      heading: "로그인 인증번호를 보내 드려요",
      message: `학원길 앱에 아래 번호를 입력해 주세요. ${CODE_LIFETIME_MINUTES}분 동안 한 번만 쓸 수 있어요.`,
      footnote:
        "인증번호는 누구에게도 알려 주지 마세요. 요청한 적이 없다면 이 메일은 무시하셔도 돼요.",
    },
    en: {
      subject: `Your Hakwongil sign-in code is ${code}`,
      heading: "Here is your sign-in code",
      message: `Enter this code in the Hakwongil app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      footnote:
        "Don't share this code with anyone. If you didn't ask for it, you can ignore this email.",
    },
  };
  return renderMail(email, language, { ...text[language], code });
}
