import { expect, it } from "vitest";
import { createAssessment } from "../../../../dev/factories/inbox.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { listInbox } from "../../../../test/inbox.ts";
import { listPushBodies } from "../../../../test/pushes.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createReadGrade() {
  const family = await createRosterFamily(api);
  const { id } = await createAssessment(api, family, { score: 19 });
  await api.as(family.parent).post("/me/inbox/read").send({}).expect(204);
  const path = `/academies/${family.academy.id}/assessments/${id}`;
  const editGrade = (changes) =>
    api
      .as(family.director)
      .patch(path)
      .send({ grades: [{ rosterEntryId: family.rosterEntry.id, ...changes }] })
      .expect(204);
  return { ...family, editGrade, path };
}

it("marks a corrected score as corrected and unread", async () => {
  const { parent, editGrade } = await createReadGrade();

  await editGrade({ score: 91 });

  expect(await listInbox(api, parent)).toMatchObject([
    { correctedAt: api.clock.now().toISOString(), isRead: false },
  ]);
});

it("notifies the guardian of a corrected score without the score", async () => {
  const { parent, academy, child, editGrade } = await createReadGrade();

  await editGrade({ score: 91 });

  expect(await listPushBodies(api, parent)).toContain(
    `${academy.name}에서 ${child.name} 학생의 학습 결과를 정정했어요.`,
  );
});

it("does not mark a grade whose score is unchanged", async () => {
  const { parent, editGrade } = await createReadGrade();

  await editGrade({ score: 19, comment: "오답을 다시 풀었어요." });

  expect(await listInbox(api, parent)).toMatchObject([{ correctedAt: null, isRead: true }]);
});

it("notifies the guardian when the assessment is deleted", async () => {
  const { parent, director, path } = await createReadGrade();

  await api.as(director).delete(path).expect(204);

  expect(await listPushBodies(api, parent)).toContainEqual(expect.stringContaining("취소했어요"));
});

it("notifies the guardian when the grade is removed from the assessment", async () => {
  const { parent, director, academy, path } = await createReadGrade();
  const classmate = await createRosterEntry(api, academy.id);
  const grades = [{ rosterEntryId: classmate.id, score: 19, comment: "" }];

  await api
    .as(director)
    .put(path)
    .send({ title: "단원 평가", subject: "math", date: "2026-12-10", max: 100, grades })
    .expect(204);

  expect(await listPushBodies(api, parent)).toContainEqual(expect.stringContaining("취소했어요"));
});
