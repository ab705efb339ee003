import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { upsertNote } from "./queries.ts";
import { MAX_NOTE_COUNT } from "./service.ts";

const api = setUpTestApi();

const saveNote = (user, academy, text) =>
  api.as(user).put(`/me/academy-notes/${academy.id}`).send({ text });
const listNotes = async (user) => (await api.as(user).get("/me/academy-notes")).body.items;

async function createNote() {
  const user = await createUser(api);
  const academy = await createAcademy(api);
  await saveNote(user, academy, "레벨 테스트 토요일").expect(204);
  return { user, academy };
}

it("replaces the earlier text", async () => {
  const { user, academy } = await createNote();

  await saveNote(user, academy, "차량 운행 없음");

  expect(await listNotes(user)).toEqual([
    { academyId: academy.id, academyName: academy.name, text: "차량 운행 없음" },
  ]);
});

it("deletes the note when the text is blank", async () => {
  const { user, academy } = await createNote();

  await saveNote(user, academy, " \n");

  expect(await listNotes(user)).toEqual([]);
});

it("omits the notes of other users", async () => {
  await createNote();

  expect(await listNotes(await createUser(api))).toEqual([]);
});

it("rejects a note on an unpublished academy", async () => {
  const academy = await createAcademy(api, { status: "unpublished" });

  const response = await saveNote(await createUser(api), academy, "메모");

  expect(response.status).toBe(404);
});

it("rejects a note beyond MAX_NOTE_COUNT", async () => {
  const user = await createUser(api);
  for (let index = 0; index < MAX_NOTE_COUNT; index += 1) {
    const { id: academyId } = await createAcademy(api, { status: "closed" });
    await upsertNote(api.db, { userId: user.id, academyId }, "메모", api.clock.now());
  }

  const response = await saveNote(user, await createAcademy(api), "메모");

  expect(response.body.code).toBe("tooManyNotes");
});
