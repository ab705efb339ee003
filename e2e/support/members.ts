import { randomUUID } from "node:crypto";
import type { TFunction } from "i18next";
import type { RequestBody } from "../../src/api/types";
import type { AppDriver } from "./AppDriver";
import { addStudent } from "./inbox";
import type { ServerDriver, TestUser } from "./ServerDriver";

interface OwnedAcademy {
  director: TestUser;
  academy: { id: string };
}

type InviteFields = Partial<RequestBody<"issueMemberInvite">>;

/** Creates an academy with 강하린 in the class "중1 A반", and 박도윤 in no class. */
export async function createAcademyWithClass(server: ServerDriver, name: string) {
  const owned = await server.createAcademyOwner(name);
  const classId = randomUUID();
  await server.callApi(owned.director, "saveClass", {
    path: { academyId: owned.academy.id, classId },
    body: { name: "중1 A반", slots: [{ weekday: 1, start: "16:00", end: "17:30" }] },
  });
  await addStudent(server, owned, { name: "강하린", classIds: [classId] });
  await addStudent(server, owned, { name: "박도윤" });
  return { ...owned, classId };
}

/** Returns the code. */
export async function inviteMember(
  server: ServerDriver,
  { director, academy }: OwnedAcademy,
  fields: InviteFields = {},
): Promise<string> {
  const { code } = await server.callApi(director, "issueMemberInvite", {
    path: { academyId: academy.id },
    body: { id: randomUUID(), name: "정 선생님", role: "instructor", classIds: [], ...fields },
  });
  return code;
}

export async function addMember(
  server: ServerDriver,
  owned: OwnedAcademy,
  user: TestUser,
  fields?: InviteFields,
): Promise<void> {
  const code = await inviteMember(server, owned, fields);
  await server.callApi(user, "acceptMemberInvite", { body: { code } });
}

export async function submitInviteCode(app: AppDriver, t: TFunction, code: string) {
  await app.page.getByRole("textbox", { name: t("linking.accept.label") }).fill(code);
  await app.pressButton(t("members.accept.next"));
}

/** Presses the list row whose text contains `name`. */
export function pressRow(app: AppDriver, name: string): Promise<void> {
  return app.page.getByRole("button", { name }).click();
}
