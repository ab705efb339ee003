import type { Language } from "../../../domain/enums.ts";
import { renderMail } from "../../../integrations/mail/renderMail.ts";
import { CODE_LIFETIME_MINUTES } from "../signIn/limits.ts";

interface MailFields {
  currentEmail: string;
  newEmail: string;
  language: Language;
}

export function createCurrentAddressMail(
  { currentEmail, newEmail, language }: MailFields,
  code: string,
) {
  const text = {
    ko: {
      subject: `[학원길] 지금 주소의 인증번호 ${code}`,
      heading: "이메일 주소를 바꾸시나요?",
      message: `로그인 주소를 ${newEmail} 주소로 바꾸려면 앱에 아래 번호를 입력해 주세요. ${CODE_LIFETIME_MINUTES}분 동안 쓸 수 있어요.`,
      footnote:
        "요청한 적이 없다면 누구에게도 번호를 알려 주지 말고, 앱의 내 정보에서 모르는 휴대폰을 로그아웃해 주세요.",
    },
    en: {
      subject: `Your Hakwongil code for your current address is ${code}`,
      heading: "Changing your email address?",
      message: `To sign in with ${newEmail} from now on, enter this code in the app. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
      footnote:
        "If you didn't ask for this, don't share the code. Open My Info in the app and sign out any phone you don't know.",
    },
  };
  return renderMail(currentEmail, language, { ...text[language], code });
}

export function createNewAddressMail({ newEmail, language }: MailFields, code: string) {
  const text = {
    ko: {
      subject: `[학원길] 새 주소의 인증번호 ${code}`,
      heading: "새 이메일 주소를 확인해 주세요",
      message: `앞으로 이 주소로 로그인하려면 앱에 아래 번호를 입력해 주세요. ${CODE_LIFETIME_MINUTES}분 동안 쓸 수 있어요.`,
      footnote: "요청한 적이 없다면 누구에게도 번호를 알려 주지 말고 이 메일을 무시해 주세요.",
    },
    en: {
      subject: `Your Hakwongil code for your new address is ${code}`,
      heading: "Confirm your new email address",
      message: `To sign in with this address from now on, enter this code in the app. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
      footnote: "If you didn't ask for this, don't share the code, and ignore this email.",
    },
  };
  return renderMail(newEmail, language, { ...text[language], code });
}
