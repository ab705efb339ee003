// The child process of readUploadedFile: a file on stdin, its TextSheets as JSON on stdout.
import { buffer } from "node:stream/consumers";
import { readTextSheets } from "./textSheets.ts";

const MAX_MEMORY_BYTES = 400 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 20;

// The heap limit does not cover the buffers of an inflated archive.
setInterval(() => {
  if (process.memoryUsage.rss() > MAX_MEMORY_BYTES) process.kill(process.pid, "SIGKILL");
}, MEMORY_CHECK_INTERVAL_MS).unref();

process.stdout.write(JSON.stringify(await readTextSheets(await buffer(process.stdin))));
