import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { z } from "zod";
import { convertCellToText } from "./cellText.ts";
import { readSheets, type Sheet, type SpreadsheetFile } from "./readSheets.ts";

// The limits of a sheet that a user uploads. The sheetTooLarge message states them.
export const MAX_FILE_BYTES = 1024 * 1024;
export const MAX_ROW_COUNT = 1000;
export const MAX_COLUMN_COUNT = 40;
export const MAX_CHARACTER_COUNT = 300_000;

const CHUNK_BYTES = 4096;
const MIDNIGHT_SUFFIX = "T00:00:00.000Z";

export const textSheetSchema = z.object({
  name: z.string(),
  /** The rows that hold text. Null for a sheet that exceeds a limit. */
  rows: z.array(z.object({ rowNumber: z.int(), cells: z.array(z.string()) })).nullable(),
});
export type TextSheet = z.output<typeof textSheetSchema>;

/** Yields to the event loop between chunks. */
async function* splitIntoChunks(bytes: Buffer) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await setImmediate();
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

async function readTextRows(sheet: Sheet, maxCharacterCount: number) {
  const rows = [];
  let rowNumber = 0;
  let characterCount = 0;
  for await (const values of sheet.rows) {
    rowNumber += 1;
    const texts = values.map((value) => convertCellToText(value).replace(MIDNIGHT_SUFFIX, ""));
    const cells = texts.slice(0, texts.findLastIndex((text) => text !== "") + 1);
    if (cells.length > 0) rows.push({ rowNumber, cells });
    characterCount += cells.join(",").length;
    if (rows.length > MAX_ROW_COUNT || cells.length > MAX_COLUMN_COUNT) return null;
    if (characterCount > maxCharacterCount) return null;
  }
  return { rows, characterCount };
}

/** MAX_CHARACTER_COUNT applies to all sheets together. */
export async function readTextSheets(
  bytes: Buffer,
  format?: Pick<SpreadsheetFile, "encoding" | "delimiter">,
): Promise<TextSheet[]> {
  const openStream = () => Readable.from(splitIntoChunks(bytes));
  const textSheets = [];
  let remainingCount = MAX_CHARACTER_COUNT;
  for (const sheet of await readSheets({ label: "upload", openStream, ...format })) {
    const result = await readTextRows(sheet, remainingCount);
    remainingCount -= result?.characterCount ?? 0;
    textSheets.push({ name: convertCellToText(sheet.name), rows: result?.rows ?? null });
  }
  return textSheets;
}
