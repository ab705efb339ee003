import readWorkbook from "read-excel-file/node";

/** Returns each sheet's rows by sheet name, and each row's cells by column title. */
export async function readWorkbookRecords(workbook: Buffer) {
  const sheets = await readWorkbook(workbook);
  return Object.fromEntries(
    sheets.map(({ sheet, data: [titles = [], ...rows] }) => [
      sheet,
      rows.map((row) =>
        Object.fromEntries(titles.map((title, index) => [String(title), row[index]])),
      ),
    ]),
  );
}
