interface PickedFile {
  name: string;
  /** Null when the file is larger than `maxSizeBytes`. */
  base64: string | null;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile: (options: { mimeTypes: string[]; maxSizeBytes: number }) => Promise<PickedFile | null>;
}
