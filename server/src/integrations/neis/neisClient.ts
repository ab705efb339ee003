import { setTimeout as delay } from "node:timers/promises";
import { z } from "zod";
import { OperatorError } from "../../errors/OperatorError.ts";

export interface NeisOptions {
  apiUrl: string;
  apiKey: string;
  /** The delay before the first retry. Each further retry doubles it. */
  retryDelayMs?: number;
}

/** A failure that a later attempt may not meet. */
export class NeisUnavailableError extends OperatorError {
  override name = "NeisUnavailableError";
}

const PAGE_SIZE = 1000;
const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 4;
const DEFAULT_RETRY_DELAY_MS = 1000;

const NO_DATA_CODE = "INFO-200";
const SERVER_FAULT_CODES = ["ERROR-500", "ERROR-600", "ERROR-601"];
const REFUSAL_REASONS: Record<string, string> = {
  "INFO-300": "NEIS_API_KEY is restricted",
  "ERROR-290": "NEIS_API_KEY is invalid",
  "ERROR-337": "the daily request limit of NEIS_API_KEY is exceeded",
};

const rowSchema = z.record(z.string(), z.unknown());
type NeisRow = z.output<typeof rowSchema>;

const responseSchema = z.union([
  z.object({
    acaInsTiInfo: z.tuple([
      z.object({ head: z.tuple([z.object({ list_total_count: z.int() })], z.unknown()) }),
      z.object({ row: z.array(rowSchema) }),
    ]),
  }),
  // Errors and empty results also have HTTP status 200.
  z.object({ RESULT: z.object({ CODE: z.string(), MESSAGE: z.string() }) }),
]);

interface Page {
  rows: NeisRow[];
  totalCount: number;
}

async function fetchResponse(url: URL) {
  // The API responds to "Accept: application/json" with HTTP 500.
  const request = { headers: { Accept: "*/*" }, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) };
  // Messages name only the host because the URL contains the key.
  const response = await fetch(url, request).catch(() => {
    throw new NeisUnavailableError(`NEIS at ${url.host} is unreachable.`);
  });
  const body = responseSchema.safeParse(await response.json().catch(() => null));
  if (response.ok && body.success) return body.data;
  throw new NeisUnavailableError(`NEIS sent an unexpected response with HTTP ${response.status}.`);
}

async function fetchPage(
  options: NeisOptions,
  officeCode: string,
  pageIndex: number,
): Promise<Page> {
  const url = new URL(options.apiUrl);
  url.search = new URLSearchParams({
    KEY: options.apiKey,
    Type: "json",
    pIndex: String(pageIndex),
    pSize: String(PAGE_SIZE),
    ATPT_OFCDC_SC_CODE: officeCode,
  }).toString();

  const body = await fetchResponse(url);
  if ("acaInsTiInfo" in body) {
    const [{ head }, { row }] = body.acaInsTiInfo;
    return { rows: row, totalCount: head[0].list_total_count };
  }

  const { CODE: code, MESSAGE: message } = body.RESULT;
  if (code === NO_DATA_CODE) return { rows: [], totalCount: 0 };
  const detail = `NEIS returned ${code} for office ${officeCode}: ${REFUSAL_REASONS[code] ?? message}`;
  throw SERVER_FAULT_CODES.includes(code)
    ? new NeisUnavailableError(detail)
    : new OperatorError(detail);
}

async function fetchPageWithRetry(options: NeisOptions, officeCode: string, pageIndex: number) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await fetchPage(options, officeCode, pageIndex);
    } catch (error) {
      if (!(error instanceof NeisUnavailableError) || attemptCount === MAX_ATTEMPT_COUNT)
        throw error;
      await delay((options.retryDelayMs ?? DEFAULT_RETRY_DELAY_MS) * 2 ** (attemptCount - 1));
    }
  }
}

/** Yields an office's rows page by page. Throws unless the pages add up to the announced total. */
export async function* fetchOfficePages(
  options: NeisOptions,
  officeCode: string,
): AsyncGenerator<NeisRow[]> {
  const firstPage = await fetchPageWithRetry(options, officeCode, 1);
  const { totalCount } = firstPage;

  for (let offset = 0; offset < totalCount; offset += PAGE_SIZE) {
    const pageIndex = offset / PAGE_SIZE + 1;
    const page =
      pageIndex === 1 ? firstPage : await fetchPageWithRetry(options, officeCode, pageIndex);
    if (page.totalCount !== totalCount) {
      throw new NeisUnavailableError(
        `The row count of NEIS office ${officeCode} changed from ${totalCount} to ` +
          `${page.totalCount} during the download.`,
      );
    }
    const expectedRowCount = Math.min(PAGE_SIZE, totalCount - offset);
    if (page.rows.length !== expectedRowCount) {
      throw new OperatorError(
        `NEIS returned ${page.rows.length} rows for page ${pageIndex} of office ${officeCode}, ` +
          `expected ${expectedRowCount}. Check NEIS_API_KEY: without one, NEIS sends 5 sample rows.`,
      );
    }
    yield page.rows;
  }
}
