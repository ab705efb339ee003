import { randomUUID } from "node:crypto";
import { subDays, subHours } from "date-fns";
import type { ChildGrade } from "../../src/domain/enums.ts";
import { insertPhoneInquiry, updateInquiry } from "../../src/features/academy/inquiries/queries.ts";
import type { InquiryChanges, PhoneInquiry } from "../../src/features/academy/inquiries/schemas.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { createInquiry } from "../factories/inquiries.ts";
import type { FactoryContext } from "../factories/insertRow.ts";
import { createUser } from "../factories/users.ts";
import { SAMPLE_USERS } from "./accounts.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";
import { SAMPLE_ROSTER } from "./roster.ts";

type SampleInquiry = [
  ageHours: number,
  name: string,
  childGrade: ChildGrade,
  message: string,
  note?: string,
];

const SAMPLE_GROUPS: { state: InquiryChanges; inquiries: SampleInquiry[] }[] = [
  {
    state: { stage: "new" },
    inquiries: [
      [
        0.2,
        "채원 어머님",
        "middle1",
        "방정식부터 어려워해요. 기초를 다시 잡아 주는 반이 있을까요?",
      ],
      [1, "건우 아버님", "high1", "고등 정규반 시간표와 한 반 인원이 궁금합니다."],
      [2, "유나 어머님", "elementary5", "형제 할인이 있나요? 오후 2시 이후에 통화할 수 있어요."],
    ],
  },
  {
    state: { stage: "contacted" },
    inquiries: [
      [
        26,
        "다인 어머님",
        "middle2",
        "내신 대비반이 있는지 궁금합니다. 화·목 저녁 수업이 가능할까요?",
      ],
      [
        50,
        "태오 아버님",
        "elementary6",
        "중학교 입학 전에 레벨 테스트를 받아 보고 싶어요.",
        "토요일 11시 레벨 테스트 예약",
      ],
      [75, "소율 어머님", "middle1", "방학 특강 일정과 교재비를 알고 싶습니다."],
      [
        170,
        "은호 어머님",
        "middle3",
        "고등 과정 선행은 언제 시작하나요?",
        "시험이 끝난 뒤 다시 연락",
      ],
    ],
  },
  {
    state: { stage: "enrolled" },
    inquiries: [
      [120, "세아 어머님", "middle2", "서술형 문제를 자주 틀려서 상담받고 싶어요."],
      [2100, "도윤 아버님", "middle1", "대치동으로 이사 왔어요. 학기 중에도 들어갈 수 있나요?"],
      [3400, "수아 어머님", "middle1", "친구 소개로 연락드려요. 같은 반에 자리가 있을까요?"],
    ],
  },
  {
    state: { stage: "contacted", isArchived: true },
    inquiries: [
      [1300, "민재 어머님", "high2", "주말에만 듣는 반이 있나요?", "주말반을 열면 다시 안내"],
      [2800, "라온 아버님", "elementary3", "차량 운행을 하는지 궁금합니다."],
    ],
  },
];

const SAMPLE_PHONE_INQUIRY: PhoneInquiry = {
  name: "시윤 할머님",
  phone: "01000003599",
  childGrade: "elementary6",
  message: "전단을 보고 전화. 예비 중1반 시간과 수강료 문의",
};

/** `guardianName` starts with the child's given name. A child who is not on the roster gets a new id. */
function getReservedEntryId(guardianName: string): string {
  const entry = SAMPLE_ROSTER.find(({ name }) => guardianName.startsWith(`${name.slice(1)} `));
  return entry?.id ?? randomUUID();
}

export async function loadSampleInquiries(context: FactoryContext): Promise<void> {
  const now = context.clock.now();
  const samples = SAMPLE_GROUPS.flatMap(({ state, inquiries }) =>
    inquiries.map(([ageHours, name, childGrade, message, note = ""]) => ({
      ...state,
      name,
      childGrade,
      message,
      note,
      createdAt: subHours(now, ageHours),
    })),
  );
  for (const [index, sample] of samples.entries()) {
    const sender = await createUser(context, { displayName: sample.name });
    await createInquiry(context, {
      ...sample,
      academyId: SAMPLE_ACADEMY_ID,
      fromUserId: sender.id,
      reservedEntryId: sample.stage === "enrolled" ? getReservedEntryId(sample.name) : randomUUID(),
      phone: `0100000${3501 + index}`,
    });
  }

  const { accountId } = await getAcademyOwner(context, SAMPLE_ACADEMY_ID);
  const calledAt = subHours(now, 30);
  const { id: inquiryId } = await insertPhoneInquiry(
    context.db,
    accountId,
    SAMPLE_PHONE_INQUIRY,
    calledAt,
  );
  await updateInquiry(context.db, { accountId, inquiryId }, { stage: "contacted" }, calledAt);

  const { parent } = SAMPLE_USERS;
  await createInquiry(context, {
    academyId: SAMPLE_ACADEMY_ID,
    fromUserId: parent.id,
    name: parent.displayName,
    phone: parent.phone,
    childGrade: "middle1",
    message: "수학 학원은 처음이에요. 수업을 한 번 들어 보고 결정할 수 있을까요?",
    stage: "enrolled",
    reservedEntryId: getReservedEntryId(parent.displayName),
    createdAt: subDays(now, 250),
  });
}
