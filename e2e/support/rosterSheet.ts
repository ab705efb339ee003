import type { Page } from "@playwright/test";

const SURNAMES = "김 이 박 최 정 강 조 윤 장 임".split(" ");
const GIVEN_NAMES = "민준 서연 도윤 하린 시우 지아 예준 수아 주원 채원 지호".split(" ");
const HEADINGS =
  "번호,성명,학교,학년,생년월일,모 연락처,부 연락처,학생 연락처,요일,수업료,결제 날짜,등록일,비고";

const pickItem = (items: string[], index: number) => items[index % items.length] ?? "";

function createRow(index: number): string[] {
  const name = pickItem(SURNAMES, index) + pickItem(GIVEN_NAMES, index);
  return [
    String(index + 1),
    index === 1 ? "김민준" : name,
    pickItem(["샛별중", "샛별중", "해솔초"], index),
    pickItem(["1", "1", "3", "2"], index),
    "2013. 3. 15.",
    // The leading zero is missing, as in a cell that holds a number.
    String(1_000_001_000 + index),
    index % 2 === 0 ? `010-0000-${2000 + index}` : "",
    index % 5 === 4 ? `010-0000-${3000 + index}` : "-",
    pickItem(["월수금", "화목"], index),
    index === 7 ? "형과 합산" : pickItem(["30만원", '"280,000"'], index),
    pickItem(["5일", "25일", "말일"], index),
    "2026-03-02",
    index === 0 ? "땅콩 알레르기" : "",
  ];
}

/** Chooses a sheet with a title, 13 columns and 110 students, of whom the first two are 김민준. */
export async function chooseRosterSheet(page: Page, buttonName: string): Promise<void> {
  const rows = Array.from({ length: 110 }, (_value, index) => createRow(index).join());
  const buffer = Buffer.from(["원생 명단", "", HEADINGS, ...rows, "합계"].join("\r\n"));
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: "원생명단.csv", mimeType: "text/csv", buffer });
}
