import type { Language } from "../../../domain/enums.ts";
import { LEGAL_TEXTS } from "../../../domain/legalTexts/legalTexts.ts";
import { renderArticle, renderBilingualPage } from "./renderPage.ts";

const PAGE_TEXT = {
  ko: {
    heading: "학원길 계정 삭제",
    inApp: "앱의 더보기 → 내 정보 → 회원 탈퇴에서 바로 삭제할 수 있어요.",
    byMail: "앱을 쓸 수 없다면, 가입한 이메일로 아래 주소에 삭제를 요청해 주세요.",
    deletedData:
      "프로필, 아이와 교육비 기록, 관심 학원, 비교표, 위치가 지워지며 되돌릴 수 없어요. 원장이 탈퇴하면 학원 계정이 닫혀요.",
  },
  en: {
    heading: "Delete your Hakwongil account",
    inApp: "In the app, open More → My Info → Delete account. It takes effect at once.",
    byMail: "If you can't use the app, write to us from the address that you signed up with.",
    deletedData:
      "Your profile, children, spending, favorites, comparison and positions are erased permanently. An academy account that you own is closed.",
  },
};

function renderSection(language: Language, supportEmail: string): string {
  const { heading, inApp, byMail, deletedData } = PAGE_TEXT[language];
  const { afterDeletion } = LEGAL_TEXTS[language].privacy.sections;
  return `<section>
      <h1>${heading}</h1>
      <p>${inApp}</p>
      <p>${byMail}</p>
      <a href="mailto:${supportEmail}">${supportEmail}</a>
      <p>${deletedData}</p>
      ${renderArticle(afterDeletion.title, afterDeletion.body)}
    </section>`;
}

/** The page that Google Play requires. The schema of `supportEmail` allows no HTML syntax. */
export function renderAccountDeletionPage(supportEmail: string): string {
  return renderBilingualPage(PAGE_TEXT.ko.heading, (language) =>
    renderSection(language, supportEmail),
  );
}
