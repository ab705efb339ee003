export interface PdfDocument {
  /** A complete document that uses system fonts and inline images only. Its CSS sets the margins. */
  html: string;
  /** Without the extension. May hold users' text: the service removes unsafe characters. */
  fileName: string;
}

export interface Pdf {
  /** Prints to A4 and opens the share sheet. Also resolves when the user cancels. */
  share: (document: PdfDocument) => Promise<void>;
}
