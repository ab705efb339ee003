import escapeHtml from "escape-html";
import type { Language } from "../../../domain/enums.ts";
import { fillPlaceholders, LEGAL_TEXTS } from "../../../domain/legalTexts/legalTexts.ts";
import { TERMS_VERSION } from "../../../domain/termsVersion.ts";
import { renderArticle, renderBilingualPage } from "./renderPage.ts";

type DocumentId = "terms" | "privacy" | "location";

interface Clause {
  title: string;
  body: string;
}

function renderClause({ title, body }: Clause, index: number): string {
  return renderArticle(`${index + 1}. ${title}`, body);
}

function renderDocument(documentId: DocumentId, language: Language, supportEmail: string): string {
  const { contact, effectiveDate } = LEGAL_TEXTS[language];
  const { title, summary, sections } = LEGAL_TEXTS[language][documentId];
  const clauses = [
    ...Object.values<Clause>(sections),
    { title: contact.title, body: fillPlaceholders(contact.email, { email: supportEmail }) },
  ];
  return `<section>
    <h1>${escapeHtml(title)}</h1>
    <small>${escapeHtml(fillPlaceholders(effectiveDate, { date: TERMS_VERSION }))}</small>
    <p class="summary">${escapeHtml(summary)}</p>
    ${clauses.map(renderClause).join("\n")}
  </section>`;
}

export function renderPrivacyPolicyPage(supportEmail: string): string {
  return renderBilingualPage(`학원길 ${LEGAL_TEXTS.ko.privacy.title}`, (language) =>
    renderDocument("privacy", language, supportEmail),
  );
}

export function renderTermsPage(supportEmail: string): string {
  return renderBilingualPage(
    `학원길 ${LEGAL_TEXTS.ko.terms.title}`,
    (language) =>
      renderDocument("terms", language, supportEmail) +
      renderDocument("location", language, supportEmail),
  );
}
