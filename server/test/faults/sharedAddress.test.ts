import { describe, expect, it } from "vitest";
import { createScanningClass } from "../../dev/factories/scanningClass.ts";
import { issuePairingCode } from "../../src/features/family/linking/pairingService.ts";
import { setUpTestApi } from "../testApi.ts";

const api = setUpTestApi();

const CLASS_SIZE = 40;

describe("a class of 40 behind one address", () => {
  it("scans at the same time", async () => {
    const { families, scan } = await createScanningClass(api, CLASS_SIZE);

    const responses = await Promise.all(
      families.map(({ student }) => api.as(student).post("/attendance").send(scan)),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(CLASS_SIZE).fill(200));
  });

  it("pairs although each student mistypes the code once", async () => {
    const { families } = await createScanningClass(api, CLASS_SIZE);

    const statuses = [];
    for (const { child, parent } of families) {
      const { code } = await issuePairingCode(api, child.id, parent.id);
      await api.guest.post("/auth/pair").send({ code: code.slice(1) });
      statuses.push((await api.guest.post("/auth/pair").send({ code })).status);
    }

    expect(statuses).toEqual(Array(CLASS_SIZE).fill(200));
  });
});
