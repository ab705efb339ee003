import type { Language } from "../../../domain/enums.ts";
import type { AppLinkSettings } from "./appLinkSettings.ts";
import { renderPage } from "./renderPage.ts";

const PAGE_TEXT = {
  ko: {
    heading: "학원에서 학원길로 초대했어요",
    summary: "앱에서 초대를 수락하면 등·하원 알림과 학원 소식을 받아요.",
    open: "앱에서 초대 열기",
    installHeading: "아직 앱이 없나요?",
    install:
      "스토어에서 ‘학원길’을 설치한 뒤 이 링크를 다시 열어 주세요. 앱의 ‘우리 가족’에서 초대 코드를 직접 입력해도 돼요.",
  },
  en: {
    heading: "Your academy invited you to Hakwongil",
    summary: "Accept the invite in the app to get arrival alerts and academy news.",
    open: "Open the invite in the app",
    installHeading: "Don't have the app yet?",
    install:
      "Install Hakwongil from your store, then open this link again. You can also enter the invite code in My Family.",
  },
};

/** The code is in the URL's fragment, which a browser sends to no server, proxy or referrer. */
export const INVITE_PAGE_SCRIPT = `
const code = location.hash.slice(1);
if (/^[0-9A-Z]{5}-[0-9A-Z]{5}$/.test(code)) {
  document.getElementById("code").textContent = code;
  document.getElementById("open").href += "#" + code;
}`;

/** The same page for every invite, so it reveals nothing about a student or an academy. */
export function renderInvitePage(
  language: Language,
  { APP_STORE_URL, PLAY_STORE_URL }: AppLinkSettings,
): string {
  const { heading, summary, open, installHeading, install } = PAGE_TEXT[language];
  const bodyHtml = `<section>
  <h1>${heading}</h1>
  <p>${summary}</p>
  <a id="open" class="filled" href="hakwongil://invite">${open}</a>
</section>
<section>
  <h2>${installHeading}</h2>
  <p>${install}</p>
  <code id="code"></code>
  ${APP_STORE_URL ? `<a href="${APP_STORE_URL}">App Store</a>` : ""}
  ${PLAY_STORE_URL ? `<a href="${PLAY_STORE_URL}">Google Play</a>` : ""}
</section>
<script src="invite.js"></script>`;
  return renderPage(heading, bodyHtml, language);
}
