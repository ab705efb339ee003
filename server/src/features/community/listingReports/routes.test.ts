import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createListingReport } from "../../../../dev/factories/listingReports.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const getPath = (academy) => `/academies/${academy.id}/listing-reports`;
const sendReport = (user, academy, fields = {}) =>
  api
    .as(user)
    .post(getPath(academy))
    .send({ topic: "phone", details: "02-555-0202", ...fields });
const settleReport = ({ director, academy }, report, outcome) =>
  api
    .as(director)
    .put(`${getPath(academy)}/${report.id}/outcome`)
    .send({ outcome });

describe("reportListing", () => {
  it("lists the report for the owner without its reporter", async () => {
    const { academy, director } = await createAcademyOwner(api);

    await sendReport(await createUser(api), academy).expect(204);

    expect((await api.as(director).get(getPath(academy))).body.items).toEqual([
      {
        id: expect.any(String),
        topic: "phone",
        details: "02-555-0202",
        createdAt: api.clock.now().toISOString(),
      },
    ]);
  });

  it("notifies the owner once of a repeated report", async () => {
    const { academy, director } = await createAcademyOwner(api);
    const parent = await createUser(api);

    await sendReport(parent, academy).expect(204);
    await sendReport(parent, academy).expect(204);

    expect(await listPushBodies(api, director)).toEqual([
      "전화번호 정보가 실제와 다르다는 제보가 왔어요.",
    ]);
  });

  it("rejects the topic other without details", async () => {
    const fields = { topic: "other", details: "" };

    const { body } = await sendReport(await createUser(api), await createAcademy(api), fields);

    expect(Object.keys(body.fields)).toEqual(["details"]);
  });

  it("rejects the 11th report of a day", async () => {
    const [parent, academy] = [await createUser(api), await createAcademy(api)];
    for (let index = 0; index < 10; index++) await sendReport(parent, academy).expect(204);

    expect((await sendReport(parent, academy)).body.code).toBe("tooManyListingReports");
  });
});

describe("settleListingReport", () => {
  it.each([
    ["corrected", "알려 주신 전화번호 정보를 고쳤어요. 고맙습니다."],
    ["dismissed", "알려 주신 전화번호 정보를 확인했고, 그대로 두기로 했어요."],
  ])("notifies the reporter of the outcome %s", async (outcome, expectedBody) => {
    const owned = await createAcademyOwner(api);
    const report = await createListingReport(api, owned.academy.id);

    await settleReport(owned, report, outcome).expect(204);

    expect(await listPushBodies(api, { id: report.reporterId })).toEqual([expectedBody]);
  });

  it("rejects a report of another academy", async () => {
    const report = await createListingReport(api, (await createAcademy(api)).id);

    expect((await settleReport(await createAcademyOwner(api), report, "dismissed")).status).toBe(
      404,
    );
  });
});
