import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { inspect } from "node:util";
import { describe, expect, it, onTestFinished } from "vitest";
import { listenOnLoopback } from "../../../test/listenOnLoopback.ts";
import { BusinessRegistryError } from "./BusinessRegistry.ts";
import { createTaxServiceClient } from "./taxServiceClient.ts";

const TIMEOUT_MS = 10_000;
const API_KEY = "secret+key/value==";
const BUSINESS = {
  businessNo: "9999100014",
  representativeName: "김예시",
  openingDate: "2019-03-04",
};

async function startTaxService(sendReply, settings = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    void json(request).then((body) => {
      const url = new URL(request.url, "http://127.0.0.1");
      requests.push({ method: request.method, url, body });
      sendReply(response, request);
    });
  });
  const host = await listenOnLoopback(server);
  onTestFinished(() => server.close().closeAllConnections());

  const client = createTaxServiceClient({
    TAX_SERVICE_API_URL: `http://${host}/v1`,
    TAX_SERVICE_API_KEY: API_KEY,
    ...settings,
  });
  const getStatus = (timeoutMs = TIMEOUT_MS) => client.getStatus(BUSINESS.businessNo, timeoutMs);
  return { client, requests, getStatus };
}

function createReply(status, body, contentType = "application/json") {
  const text = typeof body === "string" ? body : JSON.stringify(body);
  return (response) => response.writeHead(status, { "Content-Type": contentType }).end(text);
}

function createItemReply(item) {
  const data = [{ b_no: BUSINESS.businessNo, ...item }];
  return createReply(200, { status_code: "OK", request_cnt: 1, data });
}

describe("getStatus", () => {
  it.each([
    ["active", { b_stt_cd: "01", b_stt: "계속사업자", tax_type_cd: "04" }],
    ["suspended", { b_stt_cd: "02", b_stt: "휴업자", end_dt: "" }],
    ["closed", { b_stt_cd: "03", b_stt: "폐업자", end_dt: "20250131" }],
    ["unregistered", { b_stt_cd: "", tax_type: "국세청에 등록되지 않은 사업자등록번호입니다." }],
  ])("returns %s", async (expectedStatus, item) => {
    const { getStatus } = await startTaxService(createItemReply(item));

    expect(await getStatus()).toBe(expectedStatus);
  });

  it("posts the number in a list", async () => {
    const { getStatus, requests } = await startTaxService(createItemReply({ b_stt_cd: "01" }));

    await getStatus();

    const [{ method, url, body }] = requests;
    expect([method, url.pathname, body]).toEqual(["POST", "/v1/status", { b_no: ["9999100014"] }]);
  });
});

describe("matchRegistration", () => {
  it.each([
    [true, { valid: "01", status: { b_stt_cd: "01" } }],
    [false, { valid: "02", valid_msg: "확인할 수 없습니다." }],
  ])("returns %s for %j", async (expectedResult, item) => {
    const { client } = await startTaxService(createItemReply(item));

    expect(await client.matchRegistration(BUSINESS, TIMEOUT_MS)).toBe(expectedResult);
  });

  it.each([
    ["omits the optional fields", {}, {}],
    [
      "sends the trade name and district",
      { tradeName: "바른수학학원", district: "서울특별시 강남구" },
      { b_nm: "바른수학학원", b_adr: "서울특별시 강남구" },
    ],
  ])("%s", async (_name, fields, expectedFields) => {
    const { client, requests } = await startTaxService(createItemReply({ valid: "01" }));

    await client.matchRegistration({ ...BUSINESS, ...fields }, TIMEOUT_MS);

    expect(requests[0].url.pathname).toBe("/v1/validate");
    expect(requests[0].body).toStrictEqual({
      businesses: [{ b_no: "9999100014", start_dt: "20190304", p_nm: "김예시", ...expectedFields }],
    });
  });
});

describe("the API key", () => {
  it.each([API_KEY, encodeURIComponent(API_KEY)])("is encoded once when set to %s", async (key) => {
    const { getStatus, requests } = await startTaxService(createItemReply({ b_stt_cd: "01" }), {
      TAX_SERVICE_API_KEY: key,
    });

    await getStatus();

    expect(requests[0].url.searchParams.get("serviceKey")).toBe(API_KEY);
  });

  it("is required before any request", async () => {
    const { getStatus, requests } = await startTaxService(createItemReply({ b_stt_cd: "01" }), {
      TAX_SERVICE_API_KEY: undefined,
    });

    await expect(getStatus()).rejects.toThrow(BusinessRegistryError);
    expect(requests).toEqual([]);
  });

  it.each([200, 500])("is absent from the error when HTTP %i echoes the URL", async (status) => {
    const { getStatus } = await startTaxService((response, request) =>
      response.writeHead(status).end(request.url),
    );

    const error = await getStatus().catch((reason) => reason);

    expect(error).toBeInstanceOf(BusinessRegistryError);
    expect(inspect(error)).not.toMatch(/secret|\/v1\//);
  });
});

describe("failures", () => {
  it.each([
    [400, "BAD_JSON_REQUEST", { status_code: "BAD_JSON_REQUEST" }],
    [404, "none", "Not Found", "text/plain"],
    [411, "REQUEST_DATA_MALFORMED", { status_code: "REQUEST_DATA_MALFORMED" }, "text/plain"],
    [413, "TOO_LARGE_REQUEST", { status_code: "TOO_LARGE_REQUEST" }, "text/plain"],
    [500, "INTERNAL_ERROR", { status_code: "INTERNAL_ERROR" }],
    [500, "HTTP_ERROR", { status_code: "HTTP_ERROR" }],
    [401, "-401", { code: -401, msg: "인증키는 필수 항목 입니다." }],
    [401, "-4", { code: -4, msg: "등록되지 않은 인증키 입니다." }],
    [500, "-999", { code: -999, msg: "UNKNOWN" }],
    [503, "-5", { code: -5 }],
    [429, "-10", { code: -10 }],
  ])("reports HTTP %i with code %s", async (status, code, body, contentType) => {
    const { getStatus } = await startTaxService(createReply(status, body, contentType));

    await expect(getStatus()).rejects.toThrow(
      new BusinessRegistryError(`tax service status returned HTTP ${status}, code ${code}`),
    );
  });

  it.each([
    ["an error code with HTTP 200", createReply(200, { code: -10 })],
    ["an HTML page with HTTP 200", createReply(200, "<html></html>", "text/html")],
    ["an empty result list", createReply(200, { status_code: "OK", data: [] })],
    ["an unknown business status", createItemReply({ b_stt_cd: "09" })],
    ["a connection reset", (response) => response.destroy()],
  ])("rejects %s", async (_name, sendReply) => {
    const { getStatus } = await startTaxService(sendReply);

    await expect(getStatus()).rejects.toThrow(BusinessRegistryError);
  });

  it.each([
    ["headers", () => undefined],
    ["body", (response) => response.writeHead(200).write("{")],
  ])("times out while waiting for the %s", async (_name, sendReply) => {
    const { getStatus } = await startTaxService(sendReply);

    await expect(getStatus(100)).rejects.toThrow("TimeoutError");
  });
});
