import { setImmediate } from "node:timers/promises";
import { Worker } from "node:worker_threads";

/** A string is always stored as text. Null leaves the cell empty. */
export type SheetRow = (string | number | null)[];

interface OutputSheet {
  name: string;
  columns: { title: string; width: number }[];
  batches: AsyncIterable<SheetRow[]> | Iterable<SheetRow[]>;
}

async function sendRows(worker: Worker, sheets: OutputSheet[]): Promise<void> {
  for (const [sheetIndex, { batches }] of sheets.entries()) {
    for await (const rows of batches) {
      worker.postMessage({ sheetIndex, rows });
      // Batches that are already in memory would otherwise block the event loop.
      await setImmediate();
    }
  }
  worker.postMessage(null);
}

/** Returns an .xlsx file. A worker thread builds it, since that would block the event loop. */
export async function writeWorkbook(sheets: OutputSheet[]): Promise<Buffer> {
  const worker = new Worker(new URL("./workbookWorker.js", import.meta.url), {
    workerData: sheets.map(({ name, columns }) => ({ name, columns })),
  });
  const result = new Promise<Uint8Array>((resolve, reject) => {
    worker.once("message", resolve).once("error", reject);
  });
  try {
    const [bytes] = await Promise.all([result, sendRows(worker, sheets)]);
    return Buffer.from(bytes);
  } finally {
    await worker.terminate();
  }
}
