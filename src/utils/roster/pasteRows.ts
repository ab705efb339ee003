import type { Schemas } from "../../api/types";
import { listMissingClassNames } from "./pasteClasses";
import type { Column } from "./pasteLines";
import { parseValue, VALUE_FIELDS, type PastedValues, type ValueField } from "./pasteValues";

type Classes = Schemas["RosterClass"][];

export interface CellProblem {
  kind: Exclude<ValueField, "classIds"> | "unknownValue";
  text: string;
}

export interface PastedRow {
  name: string;
  values: PastedValues;
  problems: CellProblem[];
  missingClassNames: string[];
}

const PHONE_NUMBER = /\b0\d{1,2}[-. ]?\d{3,4}[-. ]?\d{4}\b/g;
/** Three syllables that do not end like a school or a class. */
const TYPICAL_NAME = /^[가-힣]{2}(?![초중고반])[가-힣][A-Z]?$/;
const MAX_VALUE_WORD_COUNT = 4;

function createRow(name = ""): PastedRow {
  return { name, values: {}, problems: [], missingClassNames: [] };
}

/** Reads a row under a header. Columns with other headings are ignored. */
export function parseColumnRow(cells: string[], columns: Column[], classes: Classes): PastedRow {
  const row = createRow(cells[columns.indexOf("name")]);
  for (const field of VALUE_FIELDS) {
    const cell = cells[columns.indexOf(field)];
    if (!cell) continue;
    const value = parseValue(field, cell, classes);
    if (value) Object.assign(row.values, value);
    else if (field === "classIds") row.missingClassNames = listMissingClassNames(cell, classes);
    else row.problems.push({ kind: field, text: cell });
  }
  return row;
}

/** Matches the longest start of `words` that is the value of a field which `values` lacks. */
function matchValue(words: string[], values: PastedValues, classes: Classes) {
  for (let wordCount = Math.min(words.length, MAX_VALUE_WORD_COUNT); wordCount > 0; wordCount--) {
    const phrase = words.slice(0, wordCount).join(" ");
    // "5 300000" and "30만 5" are two values each.
    if (/\d \d|[만천] \d+$/.test(phrase)) continue;
    for (const field of VALUE_FIELDS.filter((name) => !(name in values))) {
      const value = parseValue(field, phrase, classes);
      if (value) return { value, wordCount };
    }
  }
  return null;
}

/** A Korean name is one word, unless its family name stands apart. */
function continuesName(name: string, word: string): boolean {
  if (/\d/.test(word)) return false;
  return name.length === 1 || /^[A-Z]$/.test(word) || !/[가-힣]/.test(name + word);
}

function readCell(row: PastedRow, cell: string, classes: Classes): void {
  const words = cell.split(/[\s()[\]<>:]+/).filter((word) => /[^-]/.test(word));
  const unknownWords: string[] = [];
  let isReadingName = false;

  while (words.length > 0) {
    const [word = ""] = words;
    const isSerialNumber = row.name === "" && /^\d{1,4}\.?$/.test(word);
    const match = matchValue(words, row.values, classes);
    words.splice(0, match?.wordCount ?? 1);
    if (isSerialNumber) continue;

    if (match) {
      Object.assign(row.values, match.value);
      isReadingName = false;
    } else if (row.name === "" && !/^\d|반$/.test(word)) {
      row.name = word;
      isReadingName = true;
    } else if (isReadingName && continuesName(row.name, word)) {
      row.name += ` ${word}`;
    } else {
      unknownWords.push(word);
    }
  }
  const text = unknownWords.join(" ");
  const classNames = text.endsWith("반") ? listMissingClassNames(text, classes) : [];
  if (classNames.length > 0) row.missingClassNames.push(...classNames);
  else if (text !== "") row.problems.push({ kind: "unknownValue", text });
}

/** Reads a line without a header by the form of its values. A line of names gives one row each. */
export function parseFreeRows(rawCells: string[], classes: Classes): PastedRow[] {
  const cells = rawCells.map((cell) => cell.replace(PHONE_NUMBER, ""));
  const row = createRow();
  for (const cell of cells) readCell(row, cell, classes);

  const words = cells.join(" ").trim().split(/\s+/);
  const isNameList =
    Object.keys(row.values).length === 0 && words.every((word) => TYPICAL_NAME.test(word));
  return isNameList ? words.map((name) => createRow(name)) : [row];
}
