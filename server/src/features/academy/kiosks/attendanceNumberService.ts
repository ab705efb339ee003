import type { DatabaseContext } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";
import { lockOpenAccount } from "../accounts/service.ts";
import { listLinkedChildren } from "../classes/changeQueries.ts";
import { lockRosterEntry } from "../rosterEntries/service.ts";
import { replaceAttendanceNumber } from "./queries.ts";

/** The earlier number stops working at once. A lock screen shows the push, so it omits the new one. */
export async function reissueAttendanceNumber(
  context: DatabaseContext,
  member: AcademyMember,
  rosterEntryId: string,
): Promise<void> {
  const { db } = context;
  await lockOpenAccount(db, member.accountId);
  const { id } = await lockRosterEntry(db, { ...member, rosterEntryId });
  await replaceAttendanceNumber(db, id);

  const [child] = await listLinkedChildren(db, [id]);
  if (!child) return;
  const { childId, childName, academyId, academyName } = child;
  await enqueueNotification(context, {
    kind: "rosterLinkChange",
    recipients: "guardians",
    childId,
    academyId,
    title: { ko: "출석 번호가 바뀌었어요", en: "New attendance number" },
    body: {
      ko: `${academyName}에서 ${childName} 학생의 출석 번호를 바꿨어요. 새 번호를 아이에게 알려 주세요.`,
      en: `${academyName} changed ${childName}'s attendance number. Please tell them the new one.`,
    },
  });
}
