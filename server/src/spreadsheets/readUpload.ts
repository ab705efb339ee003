import { spawn } from "node:child_process";
import { once } from "node:events";
import { extname } from "node:path";
import { text as readText } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { ApiError } from "../errors/ApiError.ts";
import { readTextSheets, textSheetSchema, type TextSheet } from "./textSheets.ts";

const READER_PATH = fileURLToPath(
  new URL(`readerProcess${extname(import.meta.url)}`, import.meta.url),
);
const READER_TIMEOUT_MS = 8000;
const MAX_READER_COUNT = 2;

let readerCount = 0;

async function runReader(bytes: Buffer): Promise<TextSheet[]> {
  const reader = spawn(
    process.execPath,
    [...process.execArgv, "--max-old-space-size=256", READER_PATH],
    {
      stdio: ["pipe", "pipe", "ignore"],
      timeout: READER_TIMEOUT_MS,
    },
  );
  // A reader that exits early closes the pipe, and its exit status is reported below.
  reader.stdin.on("error", () => undefined).end(bytes);
  const [output] = await Promise.all([readText(reader.stdout), once(reader, "close")]);

  const { signalCode, exitCode, killed } = reader;
  if (signalCode || killed)
    throw new ApiError("sheetTooLarge", "the reader exceeded its time or memory limit");
  if (exitCode !== 0)
    throw new ApiError("sheetUnreadable", `the reader's exit code is ${exitCode}`);
  return textSheetSchema.array().parse(JSON.parse(output));
}

/** Uses a child process, because a small workbook can expand to gigabytes or take minutes to parse. */
export async function readUploadedFile(bytes: Buffer): Promise<TextSheet[]> {
  if (readerCount >= MAX_READER_COUNT) {
    throw new ApiError("rateLimited", `${readerCount} readers are running`, {
      retryAfterSeconds: 5,
    });
  }
  readerCount += 1;
  try {
    return await runReader(bytes);
  } finally {
    readerCount -= 1;
  }
}

/** Rows that were copied from a spreadsheet have tabs, however many commas their cells hold. */
export async function readPastedText(text: string): Promise<TextSheet[]> {
  const delimiter = text.includes("\t") ? "\t" : undefined;
  try {
    // The byte order mark keeps the text from starting with an archive's signature.
    return await readTextSheets(Buffer.from(`\ufeff${text}`), { encoding: "utf8", delimiter });
  } catch {
    throw new ApiError("sheetUnreadable", "text is not valid CSV");
  }
}
