import { normalizeName } from "../names";
import type { ValueField } from "./pasteValues";

export interface PastedLine {
  lineNumber: number;
  /** The line as the preview quotes it. */
  text: string;
  cells: string[];
}

export type Column = ValueField | "name" | undefined;

const QUOTED_CELL = /(^|[\t,\n] *)"((?:[^"]|"")*)"(?=[\t,\n]|$)/g;
const CHAT_PREFIX = /^\[[^\]]*\] \[[^\]]*\d:\d\d[^\]]*\]/;
const LIST_MARKER = /^ *(?:\d{1,4}[.)]|[-•*·]) */;
const GROUPED_NUMBER = /(^|[\s,/|(₩\\])(\d{1,3}(?:,\d{3})+)(?![\d-])/g;

const HEADING_PATTERNS: [Column, RegExp][] = [
  ["name", /^((학생|원생|수강생)?(이름|성명)|(학생|원생|수강생)명?|(student)?name|student)$/],
  ["grade", /^(학년|grade)$/],
  ["classIds", /^((수강|소속)?반(이름|명)?|클래스|class(es)?)$/],
  ["paymentDay", /^((납부|납입|결제|수납)(예정)?일자?|(payment|due)day)$/],
  ["amountKRW", /^(월?(학원비|수강료|원비|교습비|교육비|회비|금액)|(monthly)?fee|tuition|amount)$/],
  ["status", /^((재원)?상태|status)$/],
];

/** A spreadsheet quotes a cell that holds a line break or a comma. */
function unquoteCell(_match: string, separator: string, cell: string): string {
  return (
    separator +
    cell
      .replace(/(\d),(?=\d{3})/g, "$1")
      .replace(/,/g, "+")
      .replace(/\s+/g, " ")
  );
}

function splitCells(line: string): string[] {
  if (line.includes("\t")) return line.split("\t");
  return line
    .replace(CHAT_PREFIX, "")
    .replace(LIST_MARKER, "")
    .replace(/(\d{4})\/(\d\d?)\/(\d\d?)/g, "$1-$2-$3")
    .replace(
      GROUPED_NUMBER,
      (_match, prefix: string, digits: string) => prefix + digits.replace(/,/g, ""),
    )
    .split(/[,/|]/);
}

/** Splits pasted text into lines of trimmed cells, without the lines that hold only punctuation. */
export function splitPastedLines(pastedText: string): PastedLine[] {
  return pastedText
    .normalize("NFKC")
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/\r\n?/g, "\n")
    .replace(QUOTED_CELL, unquoteCell)
    .split("\n")
    .map((line, index) => ({
      lineNumber: index + 1,
      text: line.replace(/\s+/g, " ").trim(),
      cells: splitCells(line).map((cell) => cell.trim().replace(/^-$/, "")),
    }))
    .filter(({ text }) => /[^\s,/|=_*-]/.test(text));
}

/** Returns the field of each column if the line is a header row, and null otherwise. */
export function parseHeader({ cells }: PastedLine): Column[] | null {
  const headings = cells.length > 1 ? cells : cells.flatMap((cell) => cell.split(/\s+/));
  const columns = headings.map((heading) => {
    const key = normalizeName(heading.replace(/\(.*\)/, ""));
    return HEADING_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
  });
  // "학생" also occurs in titles and in data, so it needs a second known heading.
  const isCertain =
    columns.filter(Boolean).length > 1 ||
    headings.length === 1 ||
    !headings.some((heading) => /^(학생|원생|수강생|student)$/i.test(heading));
  return columns.includes("name") && isCertain ? columns : null;
}
