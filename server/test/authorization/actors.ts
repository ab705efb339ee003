import { createAcademyMember, createClass } from "../../dev/factories/academyMembers.ts";
import { createRosterEntry } from "../../dev/factories/roster.ts";
import { removeAcademyMember } from "../../src/features/academy/members/service.ts";
import type { TestApi } from "../testApi.ts";
import type { ActorName, Scenario } from "./scenario.ts";

async function createInstructor(api: TestApi, { academy, owner }: Scenario) {
  const { id: classId } = await createClass(api, academy.id, "담당 반");
  await api.db.query(
    "INSERT INTO roster_classes (roster_entry_id, class_id) SELECT id, $1 FROM roster_entries WHERE account_id = $2",
    [classId, owner.accountId],
  );
  return createAcademyMember(api, academy.id, { role: "instructor", classIds: [classId] });
}

async function createOtherInstructor(api: TestApi, { academy }: Scenario) {
  const classIds = [(await createClass(api, academy.id, "다른 반")).id];
  await createRosterEntry(api, academy.id, { name: "다른 반 학생", classIds });
  return createAcademyMember(api, academy.id, { role: "instructor", classIds });
}

async function createRemovedMember(api: TestApi, { academy, owner }: Scenario) {
  const member = await createAcademyMember(api, academy.id, { role: "manager" });
  await removeAcademyMember(api, owner, member);
  return member;
}

/**
 * Returns the user of `actorName`. Staff are created here, after a case's records, so that the
 * instructor's class has every student of the case.
 */
export async function resolveActor(
  api: TestApi,
  scenario: Scenario,
  actorName: Exclude<ActorName, "guest">,
) {
  if (actorName === "manager")
    return createAcademyMember(api, scenario.academy.id, { role: "manager" });
  if (actorName === "instructor") return createInstructor(api, scenario);
  if (actorName === "otherInstructor") return createOtherInstructor(api, scenario);
  if (actorName === "removedMember") return createRemovedMember(api, scenario);
  return scenario[actorName];
}
