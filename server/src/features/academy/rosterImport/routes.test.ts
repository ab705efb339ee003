import { describe, expect, it } from "vitest";
import { createClass } from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createImporter() {
  const { director, academy } = await createAcademyOwner(api);
  const post = (path, body) =>
    api.as(director).post(`/academies/${academy.id}/roster-import${path}`).send(body);
  const readLines = async (...lines) => (await post("/sheets", { text: lines.join("\n") })).body;
  const readTable = async (...lines) => (await readLines(...lines)).sheets[0].table;
  const previewLines = async (...lines) =>
    (await post("/preview", await readTable(...lines)).expect(200)).body;

  async function importLines(lines, overrides = {}) {
    const table = await readTable(...lines);
    const rowNumbers = table.rows.map(({ rowNumber }) => rowNumber);
    const defaults = { defaultPaymentDay: 1, defaultEnrolledOn: "2027-01-01", paidRowNumbers: [] };
    await post("", { table, rowNumbers, ...defaults, ...overrides }).expect(200);
    return (await api.as(director).get(`/academies/${academy.id}/roster`)).body;
  }
  return { academy, post, readLines, readTable, previewLines, importLines };
}

describe("readRosterSheets", () => {
  it.each([
    [
      "Full name\t수업료\t결제 날짜\t요일\nKim Minjun\t30만\t5일\t월수금",
      "name amountKRW paymentDay classes",
    ],
    [
      "번호\t성명\t납부금액\t연락처(모)\t주소\n1\t김민준\t300000\t1000001001\t배움로 12",
      "ignored name amountKRW motherPhone note",
    ],
    ["이름\t요일\t반\n김민준\t월수금\tA반", "name note classes"],
    ["월수금\t김민준\n화목\t박도윤", "classes name"],
    ["대치중\t김민준\n샛별중\t김재중", "school name"],
    ["김민준\t대치초\t3\t30만원\t25일", "name school grade amountKRW paymentDay"],
    ["김민준\t월,수,금\t1,280,000", "name classes amountKRW"],
    ["김지우, 중1, 매월 5일, 32만", "name grade paymentDay amountKRW"],
  ])("proposes the fields of %j", async (text, expectedFields) => {
    const { columns } = await (await createImporter()).readTable(text);

    expect(columns.map(({ field }) => field).join(" ")).toBe(expectedFields);
  });

  it("omits title rows and empty rows, and keeps the row numbers", async () => {
    const { sheets } = await (
      await createImporter()
    ).readLines("원생 명단", "", "이름;학년", ";", "김민준;중1");

    expect(sheets).toMatchObject([
      { titleRowCount: 1, table: { rows: [{ rowNumber: 5, cells: ["김민준", "중1"] }] } },
    ]);
  });

  it.each([
    ["sheetEmpty", "이름\t학년"],
    ["sheetTooLarge", "김민준\n".repeat(1001)],
    ["sheetUnreadable", '"김민준\t중1'],
  ])("rejects text with %s", async (expectedCode, text) => {
    expect((await (await createImporter()).readLines(text)).code).toBe(expectedCode);
  });
});

describe("previewRosterImport", () => {
  it("keeps the words beside a phone number in the note", async () => {
    const { previewLines } = await createImporter();

    const { students } = await previewLines("이름\t연락처", "김민준\t010-0000-1001(할머니)");

    expect(students).toMatchObject([
      { contacts: [{ phone: "01000001001" }], note: "연락처: 010-0000-1001(할머니)" },
    ]);
  });

  it("rejects a table of more than MAX_CHARACTER_COUNT characters", async () => {
    const { post } = await createImporter();

    const response = await post("/preview", {
      columns: [],
      rows: [{ rowNumber: 1, cells: ["a".repeat(300_001)] }],
    });

    expect(response.status).toBe(422);
  });

  it("reports an unreadable cell and keeps it in the note", async () => {
    const { students } = await (
      await createImporter()
    ).previewLines("이름\t수업료", "김민준\t형과 합산");

    expect(students).toMatchObject([
      {
        amountKRW: null,
        note: "수업료: 형과 합산",
        unreadCells: [{ field: "amountKRW", text: "형과 합산" }],
      },
    ]);
  });

  it.each([
    ["합계\t300000", "titleRow"],
    ["이름\t수업료", "titleRow"],
    ["\t300000", "missingName"],
    [`${"가".repeat(41)}\t300000`, "nameTooLong"],
  ])("skips the row %j as %s", async (line, reason) => {
    const { skippedRows } = await (
      await createImporter()
    ).previewLines("이름\t수업료", "김민준\t300000", line);

    expect(skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });
});

describe("importRoster", () => {
  const NAMESAKE_LINES = [
    "이름\t학년\t연락처",
    "김민준\t중1\t010-0000-1001",
    "김민준\t중1\t010-0000-1002",
  ];

  it("stores every field", async () => {
    const { entries } = await (
      await createImporter()
    ).importLines([
      "성명\t학년\t학교\t생년월일\t모 연락처\t수업료\t결제 날짜\t등록일\t상태\t비고",
      "김민준\t3\t대치초\t2017.3.15\t1000001001\t30만원\t25일\t2026-03-02\t휴원\t땅콩 알레르기",
    ]);

    expect(entries).toMatchObject([
      {
        name: "김민준",
        grade: "elementary3",
        school: "대치초",
        birthDate: "2017-03-15",
        contacts: [{ relation: "mother", phone: "01000001001" }],
        amountKRW: 300_000,
        paymentDay: 25,
        enrolledOn: "2026-03-02",
        status: "paused",
        note: "땅콩 알레르기",
      },
    ]);
  });

  it("adds both namesakes of one grade", async () => {
    const { entries } = await (await createImporter()).importLines(NAMESAKE_LINES);

    expect(entries).toHaveLength(2);
  });

  it("adds no duplicate student when the same sheet is imported concurrently", async () => {
    const { importLines } = await createImporter();

    const rosters = await Promise.all([importLines(NAMESAKE_LINES), importLines(NAMESAKE_LINES)]);

    expect(rosters.map(({ entries }) => entries.length)).toEqual([2, 2]);
  });

  it("skips one row for each equal entry", async () => {
    const { importLines } = await createImporter();
    await importLines(["김민준"]);

    expect((await importLines(["김민준", "김민준"])).entries).toHaveLength(2);
  });

  it("adds only the rows of rowNumbers", async () => {
    const { entries } = await (
      await createImporter()
    ).importLines(["김민준", "박도윤"], { rowNumbers: [2] });

    expect(entries).toMatchObject([{ name: "박도윤" }]);
  });

  it("creates only the classes that the academy lacks", async () => {
    const { academy, importLines } = await createImporter();
    await createClass(api, academy.id, "A반");

    const { classes } = await importLines(["이름\t반", "김민준\ta, 영재반", "박도윤\t영재"]);

    expect(classes).toMatchObject([{ name: "A반" }, { name: "영재반" }]);
  });
});
