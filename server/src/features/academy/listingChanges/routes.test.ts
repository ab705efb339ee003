import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { assignAcademyOwner, createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createEntranceCode, createPointAtDistance } from "../../../../dev/factories/attendance.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { getAcademy, searchAcademyNames } from "../../../../test/directory.ts";
import {
  createDirectoryRow,
  REGION_ROWS,
  setUpImporter,
} from "../../../../test/importer/fixtures.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { approveListingChange, declineListingChange } from "./operatorService.ts";

const api = setUpTestApi();
const importer = setUpImporter(api);
const name = "으뜸수학학원";
const address = {
  sido: "서울특별시",
  sigungu: "강남구",
  dong: "대치동",
  roadAddress: "도곡로 77, 2층",
};

async function listRequests({ director, academy }) {
  return (await api.as(director).get(`/academies/${academy.id}/change-requests`)).body.items;
}

async function requestChanges({ director, academy }, changes) {
  await api.as(director).post(`/academies/${academy.id}/change-requests`).send(changes).expect(204);
  return listRequests({ director, academy });
}

async function approveChanges(owner, changes) {
  for (const { id } of await requestChanges(owner, changes)) await approveListingChange(api, id);
}

describe("a request", () => {
  it("replaces the name in a queued profile edit, whose other fields apply", async () => {
    const owner = await createAcademyOwner(api);

    await api
      .as(owner.director)
      .patch(`/academies/${owner.academy.id}`)
      .send({ name, capacity: 7 });

    expect(await getAcademy(api, owner.academy)).toMatchObject({
      name: "바른수학학원",
      capacity: 7,
    });
    expect(await listRequests(owner)).toMatchObject([{ value: name, status: "pending" }]);
  });

  it("discards a study room's unit number", async () => {
    const owner = await createAcademyOwner(api, { type: "studyRoom" });

    expect(await requestChanges(owner, { address })).toMatchObject([
      { value: "서울특별시 강남구 도곡로 77" },
    ]);
  });

  it("cannot be approved after the owner replaced it", async () => {
    const owner = await createAcademyOwner(api);
    const [{ id }] = await requestChanges(owner, { name });
    await requestChanges(owner, { name: "옆집수학학원" });

    await expect(approveListingChange(api, id)).rejects.toThrow("No pending request");
  });

  it("returns the operator's reason after a rejection", async () => {
    const owner = await createAcademyOwner(api);
    const [{ id }] = await requestChanges(owner, { name });

    await declineListingChange(api, id, "등록증과 달라요.");

    expect(await listRequests(owner)).toMatchObject([
      { status: "rejected", operatorNote: "등록증과 달라요." },
    ]);
  });
});

describe("approveListingChange", () => {
  it("makes the new name searchable", async () => {
    await approveChanges(await createAcademyOwner(api), { name });

    expect(await searchAcademyNames(api, { searchText: "으뜸" })).toEqual([name]);
  });

  it("records the operator's action", async () => {
    await approveChanges(await createAcademyOwner(api), { name });

    expect(await listAuditEvents(api, "listingChangeApproved")).toMatchObject([
      { actorKind: "operator", details: { newName: name } },
    ]);
  });

  it("protects both values from a later import", async () => {
    await importer.importRegions(REGION_ROWS);
    await importer.importDirectory([createDirectoryRow()], { sourceDate: "2026-12-01" });
    const [academy] = await importer.listAcademies();
    const director = await createUser(api, { role: "director" });
    await assignAcademyOwner(api, academy.id, director.id);
    await approveChanges({ director, academy }, { name, address });

    await importer.importDirectory([createDirectoryRow({ 전화번호: "02-555-0202" })]);

    expect(await importer.listAcademies()).toMatchObject([
      { name, address: "서울특별시 강남구 도곡로 77, 2층", phone: "025550202" },
    ]);
  });

  it.each([
    [1000, "entrance"],
    [6000, null],
  ])("sets the precision for a dong %i m from the entrance to %s", async (distanceM, expected) => {
    const owner = await createAcademyOwner(api);
    await createEntranceCode(api, owner.academy.id);
    const position = { ...createPointAtDistance(distanceM), positionPrecision: "building" };
    await createAcademy(api, { dong: "신사동", ...position });

    await approveChanges(owner, { address: { ...address, dong: "신사동" } });

    const academies = await importer.listAcademies();
    expect(academies.find(({ id }) => id === owner.academy.id).position_precision).toBe(expected);
  });
});
