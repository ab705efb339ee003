import { describe, expect, it } from "vitest";
import { createNeisRows, setUpNeisServer } from "../../../test/importer/neisServer.ts";
import { fetchOfficePages, NeisUnavailableError } from "./neisClient.ts";

const neis = setUpNeisServer();

async function fetchPageSizes(overrides = {}) {
  const pageSizes = [];
  for await (const rows of fetchOfficePages({ ...neis.options, ...overrides }, "B10")) {
    pageSizes.push(rows.length);
  }
  return pageSizes;
}

describe("fetchOfficePages", () => {
  it("reads every page", async () => {
    neis.rows = createNeisRows(2001);

    expect(await fetchPageSizes()).toEqual([1000, 1000, 1]);
  });

  it("yields nothing for an office with no data", async () => {
    expect(await fetchPageSizes()).toEqual([]);
  });

  it("retries a server fault", async () => {
    neis.rows = createNeisRows(3);
    neis.queuedErrorCodes = ["ERROR-500", "ERROR-600"];

    expect(await fetchPageSizes()).toEqual([3]);
  });

  it("stops after four server faults", async () => {
    neis.queuedErrorCodes = Array(4).fill("ERROR-601");

    await expect(fetchPageSizes()).rejects.toThrow(NeisUnavailableError);
  });

  it("does not retry past the daily limit", async () => {
    neis.queuedErrorCodes = ["ERROR-337"];

    await expect(fetchPageSizes()).rejects.toThrow("daily request limit");
  });

  it("names the setting when the key is invalid", async () => {
    await expect(fetchPageSizes({ apiKey: "wrong" })).rejects.toThrow("NEIS_API_KEY is invalid");
  });

  it("rejects the sample rows that NEIS sends without a key", async () => {
    neis.rows = createNeisRows(20);

    await expect(fetchPageSizes({ apiKey: "" })).rejects.toThrow("returned 5 rows");
  });

  it("rejects a download during which the data changes", async () => {
    neis.rows = createNeisRows(1500);
    const pages = fetchOfficePages(neis.options, "B10");
    await pages.next();

    neis.rows.shift();

    await expect(pages.next()).rejects.toThrow("changed from 1500 to 1499");
  });
});
