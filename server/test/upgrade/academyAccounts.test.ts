import { describe, expect, it } from "vitest";
import { ENTRANCE_POSITION } from "../../dev/factories/attendance.ts";
import { createUpgradedApi } from "./upgradedApi.ts";

const ACADEMY_ID = "00000000-0000-4000-8000-000000000001";
const PRINTED_CODE = { academyId: ACADEMY_ID, signature: "j3KgpCA-UmMjJnot0jQNsg" };

async function readBody(token, path) {
  const api = await createUpgradedApi();
  return (await api.as(token).get(path).expect(200)).body;
}

describe("an academy of version 1.1.0", () => {
  it("returns the roster and classes to its owner", async () => {
    expect(await readBody("director", `/academies/${ACADEMY_ID}/roster`)).toMatchObject({
      classes: [{ name: "중1 정규반" }],
      entries: [{ name: "김민준" }, { name: "박초대" }, { name: "이재연결" }],
    });
  });

  it("accepts a scan of its printed entrance code", async () => {
    const api = await createUpgradedApi();

    const { body } = await api
      .as("student")
      .post("/attendance")
      .send({ ...PRINTED_CODE, ...ENTRANCE_POSITION });

    expect(body).toMatchObject({ isDuplicate: false, event: { kind: "in" } });
  });

  it("keeps a first family's inbox", async () => {
    expect((await readBody("parent", "/me/inbox/items")).items).toHaveLength(3);
  });

  it("hides an entry's earlier records from its second family", async () => {
    expect((await readBody("secondParent", "/me/inbox/items")).items).toMatchObject([
      { content: { title: "다음 가족 공지" } },
    ]);
  });

  it("does not count its owner's review", async () => {
    expect(await readBody("parent", `/academies/${ACADEMY_ID}/reviews`)).toMatchObject({
      items: [{ rating: 3 }],
      summary: { rating: 3, reviewCount: 1 },
    });
  });

  it("has the rating of its other reviews", async () => {
    expect(await readBody("parent", `/academies/${ACADEMY_ID}`)).toMatchObject({
      rating: 3,
      reviewCount: 1,
    });
  });

  it("ties its owner's notifications to the membership", async () => {
    const { db } = await createUpgradedApi();

    const { rows } = await db.query(
      "SELECT role FROM notifications JOIN academy_members AS member ON member.id = member_id WHERE kind = 'inquiry'",
    );

    expect(rows).toEqual([{ role: "owner" }]);
  });
});
