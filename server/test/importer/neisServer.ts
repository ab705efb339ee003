import { createServer } from "node:http";
import { afterAll, beforeAll, beforeEach } from "vitest";

import { listenOnLoopback } from "../listenOnLoopback.ts";

type NeisRow = Record<string, string | number | null>;

const API_KEY = "test-neis-key";
const SAMPLE_ROW_COUNT = 5;

export function createNeisRows(rowCount: number): NeisRow[] {
  return Array.from({ length: rowCount }, (_, index) => ({
    ATPT_OFCDC_SC_CODE: "B10",
    ACA_INSTI_SC_NM: "교습소",
    ACA_ASNUM: String(1001 + index),
    ACA_NM: "맑은소리피아노교습소",
    DTM_RCPTN_ABLTY_NMPR_SMTOT: 5,
    PSNBY_THCC_CNTNT: " ",
    FA_RDNMA: "서울특별시 강남구 배움로 12",
    FA_RDNDA: ", 201호 (대치동)",
    FA_TELNO: null,
    LOAD_DTM: "20261101",
  }));
}

/** Serves the NEIS academy API on loopback, with the real one's envelopes and quirks. */
export function setUpNeisServer() {
  const createState = () => ({
    rows: new Array<NeisRow>(),
    /** Each request is answered with the next of these codes until none is left. */
    queuedErrorCodes: new Array<string>(),
    requestCount: 0,
  });
  const neis = { ...createState(), options: { apiUrl: "", apiKey: API_KEY, retryDelayMs: 1 } };
  const createResult = (code: string) => ({ RESULT: { CODE: code, MESSAGE: "처리 결과" } });

  function createBody(query: URLSearchParams) {
    const key = query.get("KEY");
    const errorCode = neis.queuedErrorCodes.shift();
    if (errorCode) return createResult(errorCode);
    if (key && key !== API_KEY) return createResult("ERROR-290");
    const pageSize = Number(query.get("pSize"));
    if (pageSize > 1000) return createResult("ERROR-336");

    const rows = neis.rows.filter(
      (row) => row.ATPT_OFCDC_SC_CODE === query.get("ATPT_OFCDC_SC_CODE"),
    );
    const offset = (Number(query.get("pIndex")) - 1) * pageSize;
    const page = key ? rows.slice(offset, offset + pageSize) : rows.slice(0, SAMPLE_ROW_COUNT);
    if (page.length === 0) return createResult("INFO-200");
    const head = [{ list_total_count: rows.length }, createResult("INFO-000")];
    return { acaInsTiInfo: [{ head }, { row: page }] };
  }

  const server = createServer((request, response) => {
    neis.requestCount += 1;
    const { searchParams } = new URL(request.url ?? "", neis.options.apiUrl);
    if (request.headers.accept === "application/json") response.writeHead(500).end();
    else response.end(JSON.stringify(createBody(searchParams)));
  });

  beforeAll(async () => {
    const host = await listenOnLoopback(server);
    neis.options.apiUrl = `http://${host}/hub/acaInsTiInfo`;
  });
  beforeEach(() => {
    Object.assign(neis, createState());
  });
  afterAll(() => {
    server.close();
  });
  return neis;
}
