import { PassThrough, pipeline, type Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { createGunzip } from "node:zlib";
import chardet from "chardet";
import { parse } from "csv-parse";
import iconv from "iconv-lite";
import readWorkbook from "read-excel-file/node";

export interface SpreadsheetFile {
  /** Names the file in messages. */
  label: string;
  /** Called more than once. For an upload, it is `() => Readable.from(buffer)`. */
  openStream: () => Readable;
  /** Of a CSV file. Each is detected when omitted. */
  encoding?: string;
  delimiter?: string;
}

export interface Sheet {
  /** Names the file, and the sheet of a workbook, in messages. */
  label: string;
  /** Undefined outside a workbook. */
  name?: string;
  rows: Iterable<unknown[]> | AsyncIterable<unknown[]>;
}

const SAMPLE_BYTE_COUNT = 64 * 1024;
const MAX_RECORD_SIZE = 1024 * 1024;
const GZIP_SIGNATURE = "1f8b";
const XLSX_SIGNATURE = "504b0304";
const XLS_SIGNATURE = "d0cf11e0";
const DELIMITERS = [",", "\t", ";", "|"];

async function readSample(stream: AsyncIterable<Buffer>): Promise<Buffer> {
  let sample = Buffer.alloc(0);
  for await (const chunk of stream) {
    sample = Buffer.concat([sample, chunk]);
    if (sample.length >= SAMPLE_BYTE_COUNT) break;
  }
  return sample;
}

function ignoreResult(): void {
  // pipeline() destroys its last stream with any error, so that stream's consumer receives it.
}

function openByteStream(file: SpreadsheetFile, isGzipped: boolean): Readable {
  const decompressor = isGzipped ? createGunzip() : new PassThrough();
  return pipeline(file.openStream(), decompressor, ignoreResult);
}

function findMostFrequentDelimiter(text: string): string {
  const unquotedText = text.replaceAll(/"[^"\n]*"|, /g, "");
  const countCells = (delimiter: string) => unquotedText.split(delimiter).length;
  return DELIMITERS.reduce((best, next) => (countCells(next) > countCells(best) ? next : best));
}

function detectEncoding(sample: Buffer): string {
  const encoding = chardet.detect(sample);
  return encoding?.startsWith("UTF") ? encoding : "cp949";
}

async function readCsvSheet(file: SpreadsheetFile, isGzipped: boolean): Promise<Sheet> {
  const sample = await readSample(openByteStream(file, isGzipped));
  const encoding = file.encoding ?? detectEncoding(sample);
  const parser = parse({
    delimiter: file.delimiter ?? findMostFrequentDelimiter(iconv.decode(sample, encoding)),
    record_delimiter: ["\r\n", "\n", "\r"],
    max_record_size: MAX_RECORD_SIZE,
    relax_column_count: true,
    relax_quotes: true,
  });
  const bytes = openByteStream(file, isGzipped);
  return {
    label: file.label,
    rows: pipeline(bytes, iconv.decodeStream(encoding), parser, ignoreResult),
  };
}

/**
 * Opens a workbook, or a CSV file, which may be gzipped. A workbook is read into memory. CSV rows
 * are streamed, so iterating them can also throw.
 */
export async function readSheets(file: SpreadsheetFile): Promise<Sheet[]> {
  const signature = (await readSample(file.openStream())).toString("hex", 0, 4);
  if (signature === XLS_SIGNATURE) {
    throw new Error("the .xls format is not supported; save the file as .xlsx or CSV");
  }
  if (signature === XLSX_SIGNATURE) {
    const sheets = await readWorkbook(await buffer(file.openStream()));
    return sheets.map(({ sheet, data }) => ({
      label: `${file.label} [${sheet.trim()}]`,
      name: sheet,
      rows: data,
    }));
  }
  return [await readCsvSheet(file, signature.startsWith(GZIP_SIGNATURE))];
}
