import { expect, it } from "vitest";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createFamily } from "../../../../dev/factories/families.ts";
import { createInquiry } from "../../../../dev/factories/inquiries.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const PHONE_INQUIRY = { name: "하린 어머니", phone: "01000000351", childGrade: null, message: "" };

async function createBoard() {
  const { director, academy } = await createAcademyOwner(api);
  const client = api.as(director);
  const path = `/academies/${academy.id}`;
  return {
    academy,
    addInquiry: () => client.post(`${path}/phone-inquiries`).send(PHONE_INQUIRY).expect(200),
    deleteInquiry: (id) => client.delete(`${path}/phone-inquiries/${id}`).expect(204),
    listInquiries: async () => (await client.get(`${path}/inquiries`).expect(200)).body.items,
  };
}

it("lists a phone inquiry in the first stage", async () => {
  const { addInquiry, listInquiries } = await createBoard();

  await addInquiry();

  expect(await listInquiries()).toMatchObject([
    { ...PHONE_INQUIRY, source: "phone", stage: "new" },
  ]);
});

it("deletes a phone inquiry", async () => {
  const { addInquiry, deleteInquiry, listInquiries } = await createBoard();

  await deleteInquiry((await addInquiry()).body.id);

  expect(await listInquiries()).toEqual([]);
});

it("does not delete an inquiry from the app", async () => {
  const { academy, deleteInquiry, listInquiries } = await createBoard();
  const { parent } = await createFamily(api);
  const { id } = await createInquiry(api, { academyId: academy.id, fromUserId: parent.id });

  await deleteInquiry(id);

  expect(await listInquiries()).toHaveLength(1);
});
