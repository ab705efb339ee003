import type { Schemas } from "../../api/types";
import { useRecordSheet } from "../../hooks/useRecordSheet";

/** A sheet for the balance that it opened with. It closes when that balance changes. */
export function useBalanceSheet<Draft extends { invoice: Schemas["Invoice"] }>(
  invoice: Schemas["Invoice"] | undefined,
) {
  const sheet = useRecordSheet<Draft>();
  if (sheet.props.isOpen && sheet.record?.invoice.balanceKRW !== invoice?.balanceKRW) sheet.close();
  return sheet;
}
