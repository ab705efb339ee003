import type { RequestBody, Schemas } from "../../src/api/types";
import type { ServerDriver } from "./ServerDriver";

type NewEntry = RequestBody<"addRosterEntries">["entries"][number];

const MOTHER: Schemas["RosterContact"] = { relation: "mother", phone: "01000000001" };
const FATHER: Schemas["RosterContact"] = { relation: "father", phone: "01000000002" };

const STUDENTS: (Partial<NewEntry> & { name: string })[] = [
  { name: "강하린", contacts: [MOTHER] },
  { name: "김민준", school: "샛별중", contacts: [MOTHER, FATHER] },
  { name: "김민준", school: "해솔중", contacts: [FATHER] },
  ...["박도윤", "오수아", "윤시우", "이예준", "최서아", "한지안"].map((name) => ({ name })),
];

/** Creates an academy with nine unlinked students. `rosterEntryId` is 강하린's, the first by name. */
export async function createUnlinkedRoster(server: ServerDriver, academyName: string) {
  const { director, academy } = await server.createAcademyOwner(academyName);
  const rosterEntryId = crypto.randomUUID();
  const entries = STUDENTS.map((student, index): NewEntry => ({
    id: index === 0 ? rosterEntryId : crypto.randomUUID(),
    grade: "middle1",
    status: "active",
    enrolledOn: "2026-01-05",
    paymentDay: 5,
    amountKRW: null,
    classIds: [],
    ...student,
  }));
  await server.callApi(director, "addRosterEntries", {
    path: { academyId: academy.id },
    body: { entries },
  });
  return { director, academy, rosterEntryId };
}
