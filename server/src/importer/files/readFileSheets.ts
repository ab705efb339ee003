import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import iconv from "iconv-lite";
import { z } from "zod";
import { readSheets, type Sheet } from "../../spreadsheets/readSheets.ts";

const jsonRowsSchema = z.array(z.record(z.string(), z.unknown()));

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

/** Opens a spreadsheet or a JSON array of rows. */
export async function readFileSheets(path: string): Promise<Sheet[]> {
  if (path.toLowerCase().endsWith(".json")) return [await readJsonSheet(path)];
  return readSheets({ label: path, openStream: () => createReadStream(path) });
}
