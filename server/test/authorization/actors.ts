import { createClass } from "../../dev/factories/academyMembers.ts";
import { KIOSK_NAME } from "../../dev/factories/kiosks.ts";
import { createRosterEntry } from "../../dev/factories/roster.ts";
import { createKiosk } from "../../src/features/academy/kiosks/service.ts";
import {
  addAcademyMember,
  removeAcademyMember,
} from "../../src/features/academy/members/service.ts";
import type { TestApi } from "../testApi.ts";
import type { ActorName, Scenario } from "./scenario.ts";

function addManager(api: TestApi, { owner }: Scenario, userId: string) {
  return addAcademyMember(api, owner, { accountId: owner.accountId, userId, role: "manager" });
}

async function addInstructor(api: TestApi, { academy, owner }: Scenario, userId: string) {
  const { accountId } = owner;
  const { id: classId } = await createClass(api, academy.id, "담당 반");
  await api.db.query(
    "INSERT INTO roster_classes (roster_entry_id, class_id) SELECT id, $1 FROM roster_entries WHERE account_id = $2",
    [classId, accountId],
  );
  const { rows } = await api.db.query<{ id: string }>("SELECT id FROM classes");
  await addAcademyMember(api, owner, {
    accountId,
    userId,
    role: "instructor",
    classIds: rows.map(({ id }) => id),
  });
}

async function addOtherInstructor(api: TestApi, { academy, owner }: Scenario, userId: string) {
  const { accountId } = owner;
  const classIds = [(await createClass(api, academy.id, "다른 반")).id];
  await createRosterEntry(api, academy.id, { name: "다른 반 학생", classIds });
  await addAcademyMember(api, owner, { accountId, userId, role: "instructor", classIds });
}

/**
 * Returns the user of `actorName`. Staff join here, after a case's records exist, so that the
 * instructor teaches every class and student of the case.
 */
export async function resolveActor(
  api: TestApi,
  scenario: Scenario,
  actorName: Exclude<ActorName, "guest">,
) {
  if (actorName === "kiosk") return createKiosk(api, scenario.owner, KIOSK_NAME);
  const user = scenario[actorName];
  if (actorName === "manager") await addManager(api, scenario, user.id);
  if (actorName === "instructor") await addInstructor(api, scenario, user.id);
  if (actorName === "otherInstructor") await addOtherInstructor(api, scenario, user.id);
  if (actorName === "removedMember") {
    const member = await addManager(api, scenario, user.id);
    if (member) await removeAcademyMember(api, scenario.owner, member);
  }
  return user;
}
