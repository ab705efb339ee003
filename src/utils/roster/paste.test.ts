import { buildRosterEntry } from "../../../test/factories/roster";
import { parseRosterPaste } from "./paste";

const CLASSES = [
  { id: "regular", name: "중1 정규반" },
  { id: "advanced", name: "심화반" },
];

const parseLines = (lines, entries = []) =>
  parseRosterPaste(lines.join("\r\n"), { classes: CLASSES, entries });
const listNames = (lines) => parseLines(lines).students.map(({ name }) => name);

describe("a row without a header", () => {
  it.each([
    "김지우\t중1\t5\t300,000",
    "1\t김지우\t중1\t010-1234-5678\t5일\t₩300,000",
    "김지우,중1,5,300000",
    "김지우, 중1, 매월 5일, 300,000원",
    "김지우,중1,300,000,5일",
    '김지우,중1,5,"300,000"',
    "김지우/중1/5일/30만",
    "1. 김지우 중학교 1학년 매월 5일 30만 원",
    "- 김지우(중1) 30만 5",
    "김지우 중1 5 300000",
    "중1 김지우 010 1234 5678 5일 월 30만원",
    "[원장님] [오후 3:12] 김지우 중1 5일 30만",
    "김지우，중１，５일，３０만".normalize("NFD"),
  ])("reads %j", (line) => {
    expect(parseLines([line])).toEqual({
      students: [{ name: "김지우", grade: "middle1", paymentDay: 5, amountKRW: 300_000 }],
      problems: [],
      missingClasses: [],
    });
  });

  it.each([
    ["초등 3학년", { grade: "elementary3" }],
    ["5학년", { grade: "elementary5" }],
    ["고 2", { grade: "high2" }],
    ["Grade 7", { grade: "middle1" }],
    ["7세", { grade: "preschool" }],
    ["말일", { paymentDay: 31 }],
    ["32만 5천", { amountKRW: 325_000 }],
    ["중1 정규반", { classIds: ["regular"] }],
    ["휴원", { status: "paused" }],
  ])("reads the value %j", (text, expectedValues) => {
    expect(parseLines([`김지우 ${text}`]).students).toEqual([
      { name: "김지우", ...expectedValues },
    ]);
  });

  it.each(["Kim Jiwoo", "김 솔", "김지우 B", "남궁민수"])("keeps the name %j whole", (name) => {
    expect(listNames([`${name} 중1`])).toEqual([name]);
  });

  it("is not taken for a header because of the cell 학생", () => {
    expect(listNames(["김지우\t학생\t중1"])).toEqual(["김지우"]);
  });

  it("reads several names on one line", () => {
    expect(listNames(["김지우, 박도윤, 오수아"])).toEqual(["김지우", "박도윤", "오수아"]);
  });

  it("quotes the part that it cannot read", () => {
    expect(parseLines(["김지우, 대치중, 35일"]).problems).toMatchObject([
      { kind: "unknownValue", text: "대치중" },
      { kind: "unknownValue", text: "35일" },
    ]);
  });
});

describe("rows under a header", () => {
  it("reads columns in any order and ignores unknown ones", () => {
    const result = parseLines([
      "번호\t수강료(원)\t학생 이름\t학부모 이름\t반\t결제일",
      "7\t250,000\t박도윤\t박하늘\t중1 정규반, 심화\t말일",
    ]);

    expect(result).toEqual({
      students: [
        { name: "박도윤", amountKRW: 250_000, classIds: ["regular", "advanced"], paymentDay: 31 },
      ],
      problems: [],
      missingClasses: [],
    });
  });

  it("keeps a quoted cell with a line break in its row", () => {
    expect(listNames(["이름\t메모", '김지우\t"첫째 줄', '둘째 줄"', "박도윤\t"])).toEqual([
      "김지우",
      "박도윤",
    ]);
  });

  it.each([
    ["학년", "3학년", "grade"],
    ["학년", "중4", "grade"],
    ["납부일", "32", "paymentDay"],
    ["학원비", "30", "amountKRW"],
    ["상태", "대기", "status"],
  ])("reports the %s cell %j", (heading, text, kind) => {
    expect(parseLines([`이름\t${heading}`, `김지우\t${text}`])).toMatchObject({
      students: [{ name: "김지우" }],
      problems: [{ kind, text, isSkipped: false, line: { lineNumber: 2 } }],
    });
  });
});

describe("missing classes", () => {
  it("counts the students of a class across its spellings", () => {
    const result = parseLines(["이름\t반", "김지우\t영재 A반", "박도윤\t영재a"]);

    expect(result.missingClasses).toEqual([{ name: "영재 A반", studentCount: 2 }]);
  });

  it.each([
    ["심화반, 영재반", ["영재반"]],
    ["문법/독해", ["문법", "독해"]],
    ["중2 월/수반", ["중2 월/수반"]],
  ])("in the cell %j are %j", (text, expectedNames) => {
    const { missingClasses } = parseLines(["이름\t반", `김지우\t${text}`]);

    expect(missingClasses.map(({ name }) => name)).toEqual(expectedNames);
  });

  it("are recognized by the suffix 반 without a header", () => {
    expect(parseLines(["김지우 중1 영재반 5일"]).missingClasses).toMatchObject([
      { name: "영재반" },
    ]);
  });
});

describe("skipped rows", () => {
  it("ignores empty rows without a problem", () => {
    expect(parseLines(["", "\t\t", "김지우", ",,", "-----"])).toEqual({
      students: [{ name: "김지우" }],
      problems: [],
      missingClasses: [],
    });
  });

  it.each([
    ["titleRow", ["2027년 1월 원생 명단", "김지우"]],
    ["titleRow", ["학생 명단", "김지우"]],
    ["titleRow", ["겨울학기\t\t", "이름\t학년", "김지우\t중1"]],
    ["titleRow", ["이름\t학원비", "김지우\t30만", "합계\t30만"]],
    ["titleRow", ["김지우", "총 1명"]],
    ["missingName", ["이름\t학년", "김지우\t중1", "\t중2"]],
    ["missingName", ["[중1 정규반]", "김지우"]],
    ["nameTooLong", ["김지우", "가".repeat(41)]],
    ["duplicateRow", ["김지우 중1", "김지우"]],
  ])("reports %s in %j", (kind, lines) => {
    expect(parseLines(lines)).toMatchObject({
      students: [{ name: "김지우" }],
      problems: [{ kind, isSkipped: true }],
    });
  });

  it("skips a student who is already on the roster", () => {
    const result = parseLines(["김지우"], [buildRosterEntry({ name: "김지우" })]);

    expect(result).toMatchObject({ students: [], problems: [{ kind: "alreadyOnRoster" }] });
  });

  it("keeps namesakes in different grades", () => {
    expect(listNames(["김지우 중1", "김지우 초3"])).toEqual(["김지우", "김지우"]);
  });
});
