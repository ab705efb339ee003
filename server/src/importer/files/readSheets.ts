import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { PassThrough, pipeline, type Readable } from "node:stream";
import { createGunzip } from "node:zlib";
import chardet from "chardet";
import { parse } from "csv-parse";
import iconv from "iconv-lite";
import readWorkbook from "read-excel-file/node";
import { z } from "zod";

export interface Sheet {
  /** Names the file, and the sheet of a workbook, in messages. */
  label: string;
  rows: Iterable<unknown[]> | AsyncIterable<unknown[]>;
}

const SAMPLE_BYTE_COUNT = 64 * 1024;
const GZIP_SIGNATURE = "1f8b";
const XLSX_SIGNATURE = "504b0304";
const XLS_SIGNATURE = "d0cf11e0";
const DELIMITERS = [",", "\t", ";", "|"];

const jsonRowsSchema = z.array(z.record(z.string(), z.unknown()));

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

function openByteStream(path: string, isGzipped: boolean): Readable {
  const decompressor = isGzipped ? createGunzip() : new PassThrough();
  return pipeline(createReadStream(path), decompressor, ignoreResult);
}

function findMostFrequentDelimiter(text: string): string {
  const unquotedText = text.replaceAll(/"[^"\n]*"|, /g, "");
  const countCells = (delimiter: string) => unquotedText.split(delimiter).length;
  return DELIMITERS.reduce((best, next) => (countCells(next) > countCells(best) ? next : best));
}

async function readCsvSheet(path: string, isGzipped: boolean): Promise<Sheet> {
  const sample = await readSample(openByteStream(path, isGzipped));
  const detectedEncoding = chardet.detect(sample);
  const encoding = detectedEncoding?.startsWith("UTF") ? detectedEncoding : "cp949";
  const parser = parse({
    delimiter: findMostFrequentDelimiter(iconv.decode(sample, encoding)),
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
  });
  const bytes = openByteStream(path, isGzipped);
  return { label: path, rows: pipeline(bytes, iconv.decodeStream(encoding), parser, ignoreResult) };
}

/** Presents JSON objects, such as NEIS API rows, as a header row followed by data rows. */
export function createObjectSheet(label: string, objects: Record<string, unknown>[]): Sheet {
  const headers = [...new Set(objects.flatMap((object) => Object.keys(object)))];
  const dataRows = objects.map((object) => headers.map((header) => object[header]));
  return { label, rows: [headers, ...dataRows] };
}

async function readJsonSheet(path: string): Promise<Sheet> {
  const objects = jsonRowsSchema.safeParse(JSON.parse(iconv.decode(await readFile(path), "utf8")));
  if (!objects.success) throw new Error("expected a JSON array of row objects");
  return createObjectSheet(path, objects.data);
}

/** Opens a workbook, a JSON array of rows, or a CSV file, which may be gzipped. */
export async function readSheets(path: string): Promise<Sheet[]> {
  const signature = (await readSample(createReadStream(path))).toString("hex", 0, 4);
  if (signature === XLS_SIGNATURE) {
    throw new Error("the .xls format is not supported; save the file as .xlsx or CSV");
  }
  if (signature === XLSX_SIGNATURE) {
    const sheets = await readWorkbook(path);
    return sheets.map(({ sheet, data }) => ({ label: `${path} [${sheet.trim()}]`, rows: data }));
  }
  if (path.toLowerCase().endsWith(".json")) return [await readJsonSheet(path)];
  return [await readCsvSheet(path, signature.startsWith(GZIP_SIGNATURE))];
}
