// The thread of writeWorkbook.ts. It is JavaScript because a worker has no TypeScript loader.
import { parentPort, workerData as sheets } from "node:worker_threads";
import writeExcelFile from "write-excel-file/node";

const HEADER_STYLE = { fontWeight: "bold", backgroundColor: "#eaf0fe" };

/** The text format keeps a leading zero or "=" as it is, also after the cell is edited. */
function createCell(value) {
  if (typeof value === "string") return { value, type: String, format: "@" };
  return Number.isInteger(value) ? { value, type: Number, format: "#,##0" } : value;
}

const workbook = sheets.map(({ name, columns }) => ({
  sheet: name,
  columns: columns.map(({ width }) => ({ width })),
  stickyRowsCount: 1,
  data: [columns.map(({ title }) => ({ value: title, ...HEADER_STYLE }))],
}));

parentPort.on("message", async (batch) => {
  if (batch === null) {
    parentPort.postMessage(await writeExcelFile(workbook).toBuffer());
    return;
  }
  for (const row of batch.rows) workbook[batch.sheetIndex].data.push(row.map(createCell));
});
