interface Workbook {
  /** An .xlsx file. */
  base64: string;
  /** Without the extension. May hold users' text: the service removes unsafe characters. */
  fileName: string;
}

export interface Workbooks {
  /** Opens the share sheet. Also resolves when the user cancels. */
  share: (workbook: Workbook) => Promise<void>;
}
