import { t } from "i18next";
import type { Schemas } from "../../api/types";

const NAMED_KINDS: Schemas["InvoiceItemKind"][] = ["extra", "discount", "charge", "arrears"];

/** The academy's own name for a fee or a charge. For a reduction, the label is a detail. */
export function formatLineName({ kind, label }: Schemas["InvoiceLine"]): string {
  const name = t(`invoice.itemKind.${kind}`);
  if (label === null) return name;
  if (kind === "tuition") return t("invoice.tuitionForDays", { days: label });
  return NAMED_KINDS.includes(kind) ? label : `${name} (${label})`;
}

/** Only the tuition of a transition period has a label: its days over those of a regular period. */
export function isTransitionTuition({ kind, label }: Schemas["InvoiceLine"]): boolean {
  return kind === "tuition" && label !== null;
}
