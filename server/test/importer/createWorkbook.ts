import { strToU8, zipSync } from "fflate";

type Cell = string | number | null;

const SPREADSHEET_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATIONSHIP_NAMESPACE =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function formatCell(cell: Cell, reference: string): string {
  if (cell === null) return "";
  return typeof cell === "number"
    ? `<c r="${reference}"><v>${cell}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function formatSheet(rows: Cell[][]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      formatCell(cell, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join("")}</row>`;
  });
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetData>${rowElements.join("")}</sheetData></worksheet>`;
}

/** Returns a minimal .xlsx file. A sheet has at most 26 columns. */
export function createWorkbook(rowsBySheetName: Record<string, Cell[][]>): Uint8Array {
  const files: Record<string, Uint8Array> = {};
  let sheetElements = "";
  let relationshipElements = "";
  for (const [index, [name, rows]] of Object.entries(rowsBySheetName).entries()) {
    const id = index + 1;
    files[`xl/worksheets/sheet${id}.xml`] = strToU8(formatSheet(rows));
    sheetElements += `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`;
    relationshipElements += `<Relationship Id="rId${id}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`;
  }
  files["xl/workbook.xml"] = strToU8(
    `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetElements}</sheets></workbook>`,
  );
  files["xl/_rels/workbook.xml.rels"] = strToU8(
    `<Relationships>${relationshipElements}</Relationships>`,
  );
  return zipSync(files);
}
