import { createAcademyMember } from "../factories/academyMembers.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { insertRows, type FactoryContext } from "../factories/insertRow.ts";
import type { UserFields } from "../factories/users.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";
import { SAMPLE_CLASSES } from "./directoryFeatured.ts";

export const SAMPLE_STAFF = {
  manager: {
    id: "00000000-0000-4000-8000-000000000131",
    role: "director",
    email: "manager@example.com",
    displayName: "오미경",
  },
  instructor: {
    id: "00000000-0000-4000-8000-000000000132",
    role: "director",
    email: "instructor@example.com",
    displayName: "김서연",
  },
} satisfies Record<string, Partial<UserFields>>;

export const SAMPLE_INSTRUCTOR_CLASS_IDS: string[] = [
  SAMPLE_CLASSES[0].id,
  SAMPLE_CLASSES[1].id,
  SAMPLE_CLASSES[3].id,
];

async function insertSampleClasses(context: FactoryContext): Promise<void> {
  const { accountId } = await getAcademyOwner(context, SAMPLE_ACADEMY_ID);
  const classRows = SAMPLE_CLASSES.map(({ id, name }) => ({ id, name, accountId }));
  const slotRows = SAMPLE_CLASSES.flatMap(({ id, weekdays, startTime, endTime }) =>
    weekdays.map((weekday) => ({ classId: id, weekday, startTime, endTime })),
  );
  await insertRows(context.db, "classes", classRows);
  await insertRows(context.db, "timetable_slots", slotRows);
}

/** Loads the sample academy's classes, its manager, and an instructor with a class on every day. */
export async function loadSampleMembers(context: FactoryContext): Promise<void> {
  const { manager, instructor } = SAMPLE_STAFF;
  await insertSampleClasses(context);
  await createAcademyMember(context, SAMPLE_ACADEMY_ID, { role: "manager" }, manager);
  await createAcademyMember(
    context,
    SAMPLE_ACADEMY_ID,
    { role: "instructor", classIds: SAMPLE_INSTRUCTOR_CLASS_IDS },
    instructor,
  );
}
