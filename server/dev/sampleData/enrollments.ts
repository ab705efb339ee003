import { insertPaidMonth } from "../../src/features/family/enrollments/feeQueries.ts";
import { formatSeoulMonth, shiftMonth } from "../../src/time/seoulTime.ts";
import {
  buildFeeItem,
  buildOneTimeCost,
  buildSchedule,
  createEnrollment,
} from "../factories/enrollments.ts";
import type { FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_CHILD_ID, SAMPLE_SIBLING_ID, SAMPLE_USERS } from "./accounts.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";

function buildTuitionItem(amountKRW: number) {
  return buildFeeItem(amountKRW, { label: "수업료" });
}

/** The household's monthly totals rise from 620,000 to 900,000 KRW over six months. */
export async function loadSampleEnrollments(context: FactoryContext): Promise<void> {
  const currentMonth = formatSeoulMonth(context.clock.now());
  const getPastMonth = (monthCount: number) => shiftMonth(currentMonth, -monthCount);
  const textbookItem = buildFeeItem(32_000, { label: "교재비" });
  const discountItem = buildFeeItem(20_000, { label: "형제 할인", isDiscount: true });

  await createEnrollment(context, SAMPLE_CHILD_ID, {
    academyId: SAMPLE_ACADEMY_ID,
    label: "한걸음수학학원",
    subject: "math",
    courseName: "중등 수학 정규반",
    escortNote: "혼자 와요",
    startMonth: getPastMonth(10),
    items: [buildTuitionItem(248_000), textbookItem],
    feeChanges: [{ month: getPastMonth(1), items: [buildTuitionItem(288_000), textbookItem] }],
  });
  const english = await createEnrollment(context, SAMPLE_CHILD_ID, {
    label: "푸른숲영어학원",
    paymentDay: 1,
    isAutoPaid: true,
    escortNote: "아빠가 데리러 가요",
    schedule: buildSchedule([2, 4, 6, 0], "19:30", "21:00"),
    oneTimeCosts: [buildOneTimeCost(getPastMonth(2), 24_000)],
    subject: "english",
    startMonth: getPastMonth(8),
    items: [buildTuitionItem(210_000)],
    feeChanges: [
      {
        month: getPastMonth(3),
        items: [buildTuitionItem(270_000), buildFeeItem(30_000, { label: "차량비" })],
      },
    ],
  });
  const piano = await createEnrollment(context, SAMPLE_SIBLING_ID, {
    label: "소리샘피아노",
    // Fills the days of the current week that lie in last month.
    schedule: buildSchedule([1, 2, 3, 4, 5], "14:00", "15:00"),
    subject: "music",
    startMonth: getPastMonth(7),
    endMonth: getPastMonth(1),
    items: [buildTuitionItem(130_000)],
  });
  await createEnrollment(context, SAMPLE_SIBLING_ID, {
    label: "푸른숲영어학원 초등부",
    paymentDay: 31,
    escortNote: "학원 차량",
    schedule: buildSchedule([1, 3, 5], "14:00", "15:30"),
    subject: "english",
    startMonth: currentMonth,
    items: [buildTuitionItem(190_000), discountItem],
  });
  await createEnrollment(context, SAMPLE_SIBLING_ID, {
    label: "그림터미술",
    paymentDay: 31,
    escortNote: "할머니가 데려다줘요",
    schedule: buildSchedule([2, 4], "15:00", "16:30"),
    subject: "art",
    startMonth: currentMonth,
    items: [buildTuitionItem(110_000)],
  });
  const paidMonths = [
    { enrollmentId: piano.id, month: getPastMonth(1) },
    { enrollmentId: english.id, month: getPastMonth(1) },
    { enrollmentId: english.id, month: currentMonth },
  ];
  for (const key of paidMonths) {
    const mark = { paidOn: `${key.month}-01`, userId: SAMPLE_USERS.parent.id };
    await insertPaidMonth(context.db, key, mark);
  }
}
