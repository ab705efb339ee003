export interface TuitionItem {
  label: string;
  amountKRW: number;
}

// A label may contain colons and separators, so only an amount before a separator ends an item.
const ITEM_PATTERN = /(.*?): ?(-?\d{1,3}(?:,\d{3})+|-?\d+)(?:[,/] |[,/]?$)/gy;

const TRUNCATED_CHARACTER_COUNT = 500;
const TRUNCATED_BYTE_COUNT = 1500;

/** Parses NEIS tuition text: `label:amount` items separated by ", " or "/ ". */
export function parseTuitionText(text: string): TuitionItem[] {
  const isAtLengthLimit =
    text.length === TRUNCATED_CHARACTER_COUNT || Buffer.byteLength(text) === TRUNCATED_BYTE_COUNT;
  // The last amount of such a text may have lost digits.
  const completeText = isAtLengthLimit ? text.replace(/\d+$/, "") : text;

  return Array.from(completeText.matchAll(ITEM_PATTERN), ([, label = "", amount = ""]) => ({
    label: label.trim(),
    amountKRW: Number(amount.replaceAll(",", "")),
  }));
}

/** Returns the fees that a label states, as in "초급/주5회/교재비4500원". */
export function findLabelExtras(label: string): TuitionItem[] {
  const matches = label.matchAll(/(교재비|재료비) ?([1-9][\d,]{3,6})원(?! ?포함)/g);
  return Array.from(matches, ([, extraLabel = "", amount = ""]) => ({
    label: extraLabel,
    amountKRW: Number(amount.replaceAll(",", "")),
  }));
}
