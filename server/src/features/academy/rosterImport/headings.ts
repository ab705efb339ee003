import { compactText } from "./cellParsers.ts";
import type { ImportField } from "./schemas.ts";

const PHONE =
  "(연락처|전화(번호)?|(휴대|핸드)?폰(번호)?|휴대전화(번호)?|phone(number)?|mobile|contact|tel|hp)";
const STUDENT = "(학생|원생|수강생|아동|student'?s?)";

const HEADING_SOURCES: [ImportField, string][] = [
  ["name", `${STUDENT}?(이름|성명|(full)?name)|${STUDENT}명?`],
  ["school", "(재학|소속)?학교(명|이름)?|school(name)?"],
  ["grade", "학년|grade|year"],
  ["classes", "(수강|소속)?반(이름|명)?|클래스|class(es|name)?"],
  ["motherPhone", `(모|엄마|어머[니님]|mother'?s?)(${PHONE}|번호)`],
  ["fatherPhone", `(부|아빠|아버[지님]|father'?s?)(${PHONE}|번호)`],
  ["studentPhone", `(${STUDENT}|본인)${PHONE}`],
  [
    "guardianPhone",
    `(학?부모님?|보호자|비상|parent'?s?|guardian'?s?)\\d?(${PHONE}|번호)\\d?|${PHONE}\\d?`,
  ],
  [
    "amountKRW",
    "월?(학원비|수[강업]료|원비|교[습육]비|회비|(납[부입]|결제|수납)?금?액)|(monthly)?(fee|tuition|amount)",
  ],
  [
    "paymentDay",
    "(납[부입]|결[제재]|수납)(예정|기준)?(일자?|날짜)|(payment|due|billing)(day|date)",
  ],
  ["birthDate", "생년월일|생일|birth(day|date)|dateofbirth|dob"],
  [
    "enrolledOn",
    "(최초)?(등록|입[학회원]|(수강)?시작|첫수업)(일자?|날짜)|enrolled(on)?|(enrollment|start)date",
  ],
  ["status", "(재원)?상태|재원여부|status"],
  [
    "note",
    "비고|메모|(특이|참고)사항|notes?|memo|(학?부모님?|보호자|담임|담당|강사)(이름|성[명함]|명)?",
  ],
  // A resident registration number must not be stored.
  ["ignored", "번호|[순연]번|no\\.?|#|주민(등록)?번호"],
];

const HEADING_PATTERNS = HEADING_SOURCES.map(([field, source]) => ({
  field,
  pattern: new RegExp(`^(${source})$`),
}));

/** Reads "연락처(모)" as "모 연락처", and "수강료(원)" as "수강료". */
export function findHeadingField(heading: string): ImportField | undefined {
  const [title = "", qualifier = ""] = compactText(heading)
    .replaceAll(/[_*-]/g, "")
    .split(/[()]/, 2);
  const findField = (key: string) =>
    HEADING_PATTERNS.find(({ pattern }) => pattern.test(key))?.field;
  return findField(qualifier + title) ?? findField(title);
}
