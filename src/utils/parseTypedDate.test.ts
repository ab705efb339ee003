import { parseTypedDate } from "./parseTypedDate";

const TODAY = "2027-01-08";

it.each([
  "20190304",
  "190304",
  "2019-03-04",
  "2019. 3. 4.",
  "19/3/4",
  "2019년 3월 4일",
  "2019 년 03 월 04 일",
  " ２０１９０３０４ ",
])("reads %j", (text) => expect(parseTypedDate(text, TODAY)).toBe("2019-03-04"));

it("reads a two-digit year after the current one as the last century", () => {
  expect(parseTypedDate("98.3.4", TODAY)).toBe("1998-03-04");
});

it.each(["20190229", "20191304", "2019111", "03/04/2019", "2019.3", "00190304"])(
  "rejects %s",
  (text) => {
    expect(parseTypedDate(text, TODAY)).toBeNull();
  },
);
