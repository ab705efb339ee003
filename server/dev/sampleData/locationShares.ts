import { randomUUID } from "node:crypto";
import { addMinutes, subDays } from "date-fns";
import { formatSeoulDate, parseSeoulDateTime } from "../../src/time/seoulTime.ts";
import { insertRows, type FactoryContext } from "../factories/insertRow.ts";
import { createLocationConsent } from "../factories/locationShares.ts";
import { SAMPLE_CHILD_ID, SAMPLE_USERS } from "./accounts.ts";

const PAST_SHARES = [
  { daysAgo: 2, time: "20:35", durationMinutes: 24, viewCount: 6 },
  { daysAgo: 7, time: "18:05", durationMinutes: 18, viewCount: 0 },
  { daysAgo: 16, time: "20:32", durationMinutes: 31, viewCount: 12 },
  { daysAgo: 58, time: "14:10", durationMinutes: 120, viewCount: 1 },
  { daysAgo: 150, time: "20:40", durationMinutes: 22, viewCount: 9 },
];

export async function loadSampleLocationShares(context: FactoryContext): Promise<void> {
  const now = context.clock.now();
  const { id: consentId, childId } = await createLocationConsent(context, {
    childId: SAMPLE_CHILD_ID,
    studentUserId: SAMPLE_USERS.student.id,
    consentedAt: subDays(now, 170),
  });

  for (const { daysAgo, time, durationMinutes, viewCount } of PAST_SHARES) {
    const id = randomUUID();
    const startedAt = parseSeoulDateTime(formatSeoulDate(subDays(now, daysAgo)), time);
    const endedAt = addMinutes(startedAt, durationMinutes);
    const views = Array.from({ length: viewCount }, (_, index) => {
      const viewedAt = addMinutes(startedAt, index + 1);
      const viewerUserId = SAMPLE_USERS.parent.id;
      return { shareId: id, viewerUserId, positionReceivedAt: viewedAt, viewedAt };
    });
    await insertRows(context.db, "location_shares", [
      { id, childId, consentId, startedAt, endedAt, expiresAt: addMinutes(startedAt, 120) },
    ]);
    await insertRows(context.db, "location_views", views);
  }
}
