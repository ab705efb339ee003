import { buildChild, buildEnrollment, buildOneTimeCost } from "../../../test/factories/household";
import {
  listArrears,
  listDueItems,
  listEarlyItems,
  listFeeDifferences,
  listUnbilledEnrollments,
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

const buildBilling = (...invoices) => ({ invoices, uninvoicedMonths: [] });

const buildChildren = (...overridesList) => [
  buildChild({
    id: "child",
    enrollments: overridesList.map((overrides) => buildEnrollment(overrides)),
  }),
];

it("clamps paymentDay 31 to the last day of February", () => {
  expect(listDueItems(buildChildren({ paymentDay: 31 }), buildBilling(), MONTH)[0].dueOn).toBe(
    "2027-02-28",
  );
});

it("replaces all of an academy's enrollments with its invoice", () => {
  const children = buildChildren({ academyId: "academy" }, { academyId: "academy" }, {});

  expect(sumDueItems(listDueItems(children, buildBilling(INVOICE), MONTH))).toMatchObject({
    totalKRW: 570_000,
    balanceKRW: 370_000,
  });
});

it("adds the subject to the labels of two subjects at one academy", () => {
  const children = buildChildren(
    { label: "NS", subject: "math" },
    { label: "NS", subject: "science" },
    { label: "Piano", subject: "music" },
  );

  expect(listDueItems(children, buildBilling(), MONTH).map(({ label }) => label)).toEqual([
    "NS · Math",
    "NS · Science",
    "Piano",
  ]);
});

function listUninvoicedItems(dueOn) {
  const uninvoicedMonths = [{ childId: "child", academyId: "academy", month: MONTH, dueOn }];
  const children = buildChildren({ academyId: "academy", paymentDay: 1 });
  return listDueItems(children, { invoices: [], uninvoicedMonths }, MONTH);
}

it("uses the linked academy's due date before the invoice is issued", () => {
  expect(listUninvoicedItems("2027-02-25")).toMatchObject([{ dueOn: "2027-02-25" }]);
});

it("omits a month that the linked academy does not bill", () => {
  expect(listUninvoicedItems(null)).toEqual([]);
});

it("counts an invoice without an amount as unknown", () => {
  const invoice = { ...INVOICE, amountKRW: null, balanceKRW: null };

  expect(
    sumDueItems(listDueItems(buildChildren(), buildBilling(invoice), MONTH)).unknownCount,
  ).toBe(1);
});

it.each([
  { paidOn: null, balances: [250_000] },
  { paidOn: "2027-03-01", balances: [0] },
  { paidOn: "2027-02-28", balances: [] },
])(
  "lists arrears $balances on 1 March when February's paidOn is $paidOn",
  ({ paidOn, balances }) => {
    const january = { month: "2027-01", paidOn: "2027-01-31", oneTimeKRW: 0 };
    const paidMonths = paidOn ? [january, { month: MONTH, paidOn, oneTimeKRW: 0 }] : [january];

    const arrears = listArrears(
      buildChildren({ paymentDay: 31, paidMonths }),
      buildBilling(),
      "2027-03-01",
    );

    expect(arrears.map(({ balanceKRW }) => balanceKRW)).toEqual(balances);
  },
);

it("lists an enrollment without marks as arrears when another was marked for that month", () => {
  const children = buildChildren(
    { label: "Piano", paidMonths: [{ month: MONTH, paidOn: "2027-02-10", oneTimeKRW: 0 }] },
    { label: "Taekwondo", paymentDay: 31 },
  );

  expect(listArrears(children, buildBilling(), "2027-03-01")).toMatchObject([
    { label: "Taekwondo" },
  ]);
});

it("lists a child's unmarked amount as arrears when only a sibling's was marked", () => {
  const children = [
    ...buildChildren({ label: "Taekwondo" }),
    buildChild({
      enrollments: [
        buildEnrollment({ paidMonths: [{ month: MONTH, paidOn: "2027-02-10", oneTimeKRW: 0 }] }),
      ],
    }),
  ];

  expect(listArrears(children, buildBilling(), "2027-03-01")).toMatchObject([
    { label: "Taekwondo" },
  ]);
});

it("lists no arrears when the only marks are automatic", () => {
  const paidMonths = [{ month: MONTH, paidOn: "2027-02-10", oneTimeKRW: 0 }];
  const children = buildChildren({ isAutoPaid: true, paidMonths }, {});

  expect(listArrears(children, buildBilling(), "2027-03-01")).toEqual([]);
});

it("lists only invoices as arrears of a family that marks no months", () => {
  expect(listArrears(buildChildren({}), buildBilling(INVOICE), "2027-03-01")).toMatchObject([
    { source: "invoice" },
  ]);
});

it("lists next month's amounts that are due within a week", () => {
  const children = buildChildren({ paymentDay: 1 }, { paymentDay: 20 });

  expect(listEarlyItems(children, buildBilling(), "2027-01-31")).toMatchObject([
    { dueOn: "2027-02-01" },
  ]);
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

describe("listUnbilledEnrollments", () => {
  function countUnbilled(dueOn, overrides = {}) {
    const enrollment = buildEnrollment({ childId: "child", academyId: "academy", ...overrides });
    const uninvoicedMonths = [{ childId: "child", academyId: "academy", month: MONTH, dueOn }];
    return listUnbilledEnrollments([enrollment], { invoices: [], uninvoicedMonths }, MONTH).length;
  }

  it("lists a fee in a month in which the student is inactive", () => {
    expect(countUnbilled(null)).toBe(1);
  });

  it("omits a month that the academy bills later", () => {
    expect(countUnbilled("2027-02-05")).toBe(0);
  });

  it.each([{ endMonth: "2027-01" }, { items: [] }, { academyId: "other" }])(
    "omits an enrollment with %j",
    (overrides) => {
      expect(countUnbilled(null, overrides)).toBe(0);
    },
  );
});

it.each([
  { oneTimeKRW: 0, balanceKRW: 20_000 },
  { oneTimeKRW: 20_000, balanceKRW: 0 },
  { oneTimeKRW: 50_000, balanceKRW: 0 },
])(
  "leaves $balanceKRW of a cost of 20000 due when the mark covers $oneTimeKRW",
  ({ oneTimeKRW, balanceKRW }) => {
    const children = buildChildren({
      oneTimeCosts: [buildOneTimeCost(MONTH, 20_000)],
      paidMonths: [{ month: MONTH, paidOn: "2027-02-10", oneTimeKRW }],
    });

    expect(listDueItems(children, buildBilling(), MONTH)).toMatchObject([{ balanceKRW }]);
  },
);
