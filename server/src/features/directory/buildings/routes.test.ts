import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function listAcademiesAt(address) {
  const { id } = await createAcademy(api, { address });
  return (await api.guest.get(`/academies/${id}/building-academies`).expect(200)).body.items;
}

it("lists another academy at the road address with its floor and price", async () => {
  const { id, name } = await createAcademy(api, {
    address: "서울특별시 강남구 도곡로 10, 4층",
    courses: [{ monthlyFeeKRW: 290_000 }],
  });

  expect(await listAcademiesAt("서울특별시 강남구 도곡로 10, 2층")).toEqual([
    { id, name, subjects: ["math"], floor: 4, monthlyTotalKRW: 290_000 },
  ]);
});

it("omits a building whose number only starts with the same digits", async () => {
  await createAcademy(api, { address: "서울특별시 강남구 역삼로 201" });
  await createAcademy(api, { address: "서울특별시 강남구 역삼로 20-1" });

  expect(await listAcademiesAt("서울특별시 강남구 역삼로 20")).toEqual([]);
});

it("omits a closed academy", async () => {
  await createAcademy(api, { address: "서울특별시 강남구 선릉로 30", status: "closed" });

  expect(await listAcademiesAt("서울특별시 강남구 선릉로 30")).toEqual([]);
});

it("returns no academies for an address without a road", async () => {
  await createAcademy(api, { address: "" });

  expect(await listAcademiesAt("")).toEqual([]);
});
