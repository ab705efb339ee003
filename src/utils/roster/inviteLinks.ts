import { t } from "i18next";
import { getServerUrl } from "../../api/client";
import { isCompleteCode } from "../account/singleUseCodes";

const INVITE_LINK_PATTERN = /\/invite\/?(?:\?[^#]*)?#(.+)$/;

/** The code is the URL's fragment, which a browser never sends, so no log holds it. */
export function createInviteLink(code: string): string {
  return `${getServerUrl("/invite")}#${code}`;
}

/** Reads the code of the server's URL or of hakwongil://invite. Returns null for any other URL. */
export function parseInviteLink(url: string): string | null {
  const code = INVITE_LINK_PATTERN.exec(url)?.[1];
  return code !== undefined && isCompleteCode(code) ? code : null;
}

export function createInviteMessage(invite: {
  academyName: string;
  name: string;
  code: string;
}): string {
  return t("familyInvites.message", { ...invite, link: createInviteLink(invite.code) });
}
