import type { Language } from "../../../domain/enums.ts";
import { renderPage } from "./renderPage.ts";

const PAGE_TEXT = {
  ko: {
    heading: "학원길 계정 삭제",
    inApp: "앱의 더보기 → 내 정보 → 회원 탈퇴에서 바로 삭제할 수 있어요.",
    byMail: "앱을 쓸 수 없다면, 가입한 이메일로 아래 주소에 삭제를 요청해 주세요.",
    deletedData:
      "프로필, 아이와 교육비 기록, 관심 학원, 비교표, 위치, 원장의 학원 운영 기록이 지워지며 되돌릴 수 없어요.",
    keptData:
      "다른 보호자가 있는 아이의 기록과 학원이 작성한 원생 기록은 계정과의 연결 없이 남아요. 후기와 Q&amp;A는 삭제를 선택하지 않으면 작성자 정보 없이 남아요.",
  },
  en: {
    heading: "Delete your Hakwongil account",
    inApp: "In the app, open More → My Info → Delete account. It takes effect at once.",
    byMail: "If you can't use the app, write to us from the address that you signed up with.",
    deletedData:
      "Your profile, children, spending, favorites, comparison, positions and a director's academy records are erased permanently.",
    keptData:
      "A child with another guardian and an academy's own records remain, unlinked from you. Reviews and Q&amp;A remain without an author unless you choose to delete them.",
  },
};

function renderSection(language: Language, supportEmail: string): string {
  const { heading, inApp, byMail, deletedData, keptData } = PAGE_TEXT[language];
  return `<section lang="${language}">
      <h1>${heading}</h1>
      <p>${inApp}</p>
      <p>${byMail}</p>
      <a href="mailto:${supportEmail}">${supportEmail}</a>
      <ul><li>${deletedData}</li><li>${keptData}</li></ul>
    </section>`;
}

/** The page that Google Play requires. The schema of `supportEmail` allows no HTML syntax. */
export function renderAccountDeletionPage(supportEmail: string): string {
  return renderPage(
    PAGE_TEXT.ko.heading,
    renderSection("ko", supportEmail) + renderSection("en", supportEmail),
  );
}
