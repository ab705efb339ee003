/** Whitespace and invisible characters, except a zero-width joiner inside an emoji. */
const BLANK_RUN_PATTERN = /(?:(?!\u200d\p{Extended_Pictographic})[\s\p{Cc}\p{Cf}])+/gu;

/** Returns NFC text with ASCII for full-width forms and one space for each run of whitespace. */
export function convertCellToText(cell: unknown): string {
  if (typeof cell === "number") return String(cell);
  if (cell instanceof Date) return cell.toISOString();
  if (typeof cell !== "string" || cell === "") return "";
  // Nearly every cell is already clean, and a nationwide file has two million of them.
  if (!/[^ -~가-힣]| {2}/.test(cell)) return cell.trim();
  return cell
    .toWellFormed()
    .normalize("NFC")
    .replaceAll(/[！-～]+/g, (fullWidthText) => fullWidthText.normalize("NFKC"))
    .replaceAll(BLANK_RUN_PATTERN, " ")
    .trim();
}

export function hasText(cell: unknown): boolean {
  return convertCellToText(cell) !== "";
}
