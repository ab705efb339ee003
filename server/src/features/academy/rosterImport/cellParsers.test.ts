import { expect, it } from "vitest";
import {
  parseFee,
  parseGrade,
  parsePaymentDay,
  parsePhones,
  splitClassNames,
} from "./cellParsers.ts";
import { parseDate } from "./parseDate.ts";

it.each([
  ["중1", "", "middle1"],
  ["초등 3학년", "", "elementary3"],
  ["중동초 2", "", "elementary2"],
  ["2", "샛별중학교", "middle2"],
  ["5학년", "", "elementary5"],
  ["Grade 7", "", "middle1"],
  ["7세", "", "preschool"],
  ["2", "", null],
  ["예비중1", "", null],
  ["중4", "", null],
])("parseGrade(%j, %j) returns %j", (cell, school, expected) => {
  expect(parseGrade(cell, school)).toBe(expected);
});

it.each([
  ["30만원", "", 300_000],
  ["32만 5천", "", 325_000],
  ["₩280,000", "", 280_000],
  ["280000.00", "", 280_000],
  ["32.5", "수강료(만원)", 325_000],
  ["면제", "", 0],
  ["30", "수강료", null],
  ["원", "", null],
  ["3만5", "", null],
])("parseFee(%j, %j) returns %j", (cell, heading, expected) => {
  expect(parseFee(cell, heading)).toBe(expected);
});

it.each([
  ["매월 25일", 25],
  ["말일", 31],
  ["2027-01-05T00:00:00.000Z", 5],
  ["2027. 1. 10.", 10],
  ["32", null],
])("parsePaymentDay(%j) returns %j", (cell, expected) => {
  expect(parsePaymentDay(cell)).toBe(expected);
});

it.each([
  ["1000001001", ["01000001001"]],
  ["+82 10-0000-1001", ["01000001001"]],
  ["010 0000 0101", ["01000000101"]],
  ["010-0000-1001 010-0000-1002", ["01000001001", "01000001002"]],
  ["1.0000010E+09", null],
  ["010-0000", null],
])("parsePhones(%j) returns %j", (cell, expected) => {
  expect(parsePhones(cell)).toEqual(expected);
});

it.each([
  "2014. 3. 15.",
  "2014년 3월 15일",
  "140315",
  "20140315",
  "14.03.15",
  "3/15/14",
  "15/03/2014",
  "Mar 15, 2014",
  "41713",
  "2014-03-15T00:00:00.000Z",
])("parseDate(%j) returns 2014-03-15", (cell) => {
  expect(parseDate(cell, "2027-01-08")).toBe("2014-03-15");
});

it.each(["03/04/2014", "40315", "2014-02-30", "3월 15일"])("parseDate(%j) returns null", (cell) => {
  expect(parseDate(cell, "2027-01-08")).toBeNull();
});

it.each([
  ["A반, 수학 B반", ["A반", "수학 B반"]],
  ["월/수/금반", ["월/수/금반"]],
])("splitClassNames(%j) returns %j", (cell, expected) => {
  expect(splitClassNames(cell)).toEqual(expected);
});
