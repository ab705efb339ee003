import type { Language } from "../../../domain/enums.ts";
import { fillPlaceholders, LEGAL_TEXTS } from "../../../domain/legalTexts/legalTexts.ts";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";
import { renderMail } from "../../../integrations/mail/renderMail.ts";
import { CODE_LIFETIME_MINUTES } from "../../identity/signIn/limits.ts";

interface MailFields {
  email: string;
  childName: string;
  language: Language;
}

export function createConsentMail({ email, childName, language }: MailFields, code: string) {
  const text = {
    ko: {
      subject: `[학원길] 보호자 동의서와 확인 번호 ${code}`,
      heading: "보호자 동의를 확인해 주세요",
      instruction: `위 내용에 동의하시면 앱에 아래 번호를 입력해 주세요. ${CODE_LIFETIME_MINUTES}분 동안 쓸 수 있어요.`,
      footnote:
        "동의하지 않거나 요청한 적이 없다면 아이를 포함해 누구에게도 번호를 알려 주지 마세요. 개인정보 처리방침과 위치기반서비스 이용약관은 앱의 더보기에 있어요.",
    },
    en: {
      subject: `Your Hakwongil consent form and code ${code}`,
      heading: "Confirm your consent",
      instruction: `If you agree, enter this code in the app. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
      footnote:
        "If you don't agree or didn't ask for this, don't share the code, even with your child. The privacy policy and the location terms are in the app, under More.",
    },
  };
  const { instruction, ...content } = text[language];
  const { guardianConsent, effectiveDate } = LEGAL_TEXTS[language];
  const { statement, ...topics } = guardianConsent;
  const paragraphs = [
    fillPlaceholders(effectiveDate, { date: TERMS_VERSION }),
    ...Object.values(topics).map(({ title, body }) => `■ ${title}\n${body}`),
    `“${fillPlaceholders(statement, { childName })}”`,
    instruction,
  ];
  return renderMail(email, language, { ...content, message: paragraphs.join("\n\n"), code });
}
