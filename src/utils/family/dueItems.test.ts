import { buildChild, buildEnrollment, buildOneTimeCost } from "../../../test/factories/household";
import {
  listArrears,
  listDueItems,
  listEarlyItems,
  listFeeDifferences,
  sumDueItems,
} from "./dueItems";

const MONTH = "2027-02";
const INVOICE = {
  childId: "child",
  academyId: "academy",
  academyName: "Linked",
  month: MONTH,
  dueOn: "2027-02-05",
  amountKRW: 320_000,
  balanceKRW: 120_000,
};

const buildChildren = (...overridesList) => [
  buildChild({
    id: "child",
    enrollments: overridesList.map((overrides) => buildEnrollment(overrides)),
  }),
];

it("puts paymentDay 31 on the last day of February", () => {
  expect(listDueItems(buildChildren({ paymentDay: 31 }), [], MONTH)[0].dueOn).toBe("2027-02-28");
});

it("replaces all of an academy's enrollments with its invoice", () => {
  const children = buildChildren({ academyId: "academy" }, { academyId: "academy" }, {});

  expect(sumDueItems(listDueItems(children, [INVOICE], MONTH))).toMatchObject({
    totalKRW: 570_000,
    balanceKRW: 370_000,
  });
});

it("counts an invoice without an amount as unknown", () => {
  const invoice = { ...INVOICE, amountKRW: null, balanceKRW: null };

  expect(sumDueItems(listDueItems(buildChildren(), [invoice], MONTH)).unknownCount).toBe(1);
});

it("lists only invoices as arrears", () => {
  expect(listArrears(buildChildren({}), [INVOICE], "2027-03")).toMatchObject([
    { source: "invoice" },
  ]);
});

it("lists next month's amounts that are due within a week", () => {
  const children = buildChildren({ paymentDay: 1 }, { paymentDay: 20 });

  expect(listEarlyItems(children, [], "2027-01-31")).toMatchObject([{ dueOn: "2027-02-01" }]);
});

it("suggests no monthly fee from an invoice with one-time items", () => {
  const enrollments = [buildEnrollment({ academyId: "academy" })];

  expect(listFeeDifferences(enrollments, [{ ...INVOICE, hasOneTimeItems: true }], MONTH)).toEqual(
    [],
  );
});

it("suggests the fee that matches a differing invoice", () => {
  const enrollments = [buildEnrollment({ academyId: "academy" })];

  expect(listFeeDifferences(enrollments, [INVOICE], MONTH)).toMatchObject([
    { recordedKRW: 250_000, suggestedItems: [{ amountKRW: 320_000 }] },
  ]);
});

it("excludes the family's one-time costs from the fee difference", () => {
  const oneTimeCosts = [buildOneTimeCost(MONTH, 20_000)];
  const enrollments = [buildEnrollment({ academyId: "academy", oneTimeCosts })];

  expect(listFeeDifferences(enrollments, [INVOICE], MONTH)).toMatchObject([
    { suggestedItems: [{ amountKRW: 320_000 }] },
  ]);
});
