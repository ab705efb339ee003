import { t } from "i18next";
import { toString as renderQrCode } from "qrcode";
import type { Schemas } from "../../api/types";
import type { PdfDocument } from "../../services/pdf";
import { formatInstant } from "../dates";
import { escapeHtml } from "../escapeHtml";
import { renderHtmlDocument } from "../renderHtmlDocument";
import { createInviteLink } from "./inviteLinks";
import { SLIP_STYLES } from "./slipStyles";

const SLIPS_PER_PAGE = 8;

type Slip = Schemas["IssuedRosterInvite"] & {
  name: string;
  /** The class, and the label that distinguishes the student from a namesake. */
  detail: string;
};

async function renderSlip(academyName: string, slip: Slip): Promise<string> {
  const { name, detail, code, attendanceNumber, expiresAt } = slip;
  return `<article>
  <header>
    <h2>${escapeHtml(academyName)}</h2>
    <h1>${escapeHtml(t("familyInvites.slip.addressee", { name }))}</h1>
    <small>${escapeHtml(detail)}</small>
  </header>
  <main>
    ${await renderQrCode(createInviteLink(code), { type: "svg" })}
    <div>
      <p>${t("familyInvites.slip.instruction")}</p>
      <dl><dt>${t("familyInvites.slip.code")}</dt><dd>${code}</dd></dl>
      <dl><dt>${t("familyInvites.attendanceNumber.label")}</dt><dd>${attendanceNumber}</dd></dl>
    </div>
  </main>
  <footer>${t("familyInvites.slip.footer", { time: formatInstant(expiresAt, "monthDayTime") })}</footer>
</article>`;
}

/** A4 pages of slips to cut apart, in the order of `slips`. */
export async function createSlipsPdf(academyName: string, slips: Slip[]): Promise<PdfDocument> {
  const articles = await Promise.all(slips.map((slip) => renderSlip(academyName, slip)));
  const pages = [];
  for (let startIndex = 0; startIndex < articles.length; startIndex += SLIPS_PER_PAGE) {
    pages.push(
      `<section>${articles.slice(startIndex, startIndex + SLIPS_PER_PAGE).join("")}</section>`,
    );
  }
  const bodyHtml = pages.join("");
  const html = renderHtmlDocument({ styles: SLIP_STYLES, bodyHtml });
  return { html, fileName: t("familyInvites.slip.fileName", { academyName }) };
}
