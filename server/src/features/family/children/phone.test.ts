import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const DETAILS = { name: "지우", grade: "middle1" };
const PHONE = "01012345678";

async function createChildWithPhone() {
  const parent = await createUser(api);
  const id = randomUUID();
  await api
    .as(parent)
    .post("/children")
    .send({ ...DETAILS, id, phone: PHONE })
    .expect(204);
  return { parent, path: `/children/${id}` };
}

describe("a child's phone number", () => {
  it.each([
    { phone: undefined, expected: PHONE },
    { phone: "01099998888", expected: "01099998888" },
    { phone: null, expected: null },
  ])("is $expected after an update with phone $phone", async ({ phone, expected }) => {
    const { parent, path } = await createChildWithPhone();

    await api
      .as(parent)
      .patch(path)
      .send({ ...DETAILS, phone })
      .expect(204);

    expect((await api.as(parent).get("/me/household")).body.children[0].phone).toBe(expected);
  });

  it("is returned with the child's alarm", async () => {
    const { parent, path } = await createChildWithPhone();

    expect((await api.as(parent).get(`${path}/alarm`)).body.childPhone).toBe(PHONE);
  });

  it("is rejected when it is too short", async () => {
    const { parent, path } = await createChildWithPhone();

    const response = await api
      .as(parent)
      .patch(path)
      .send({ ...DETAILS, phone: "0101234" });

    expect(response.body.code).toBe("invalidInput");
  });
});
