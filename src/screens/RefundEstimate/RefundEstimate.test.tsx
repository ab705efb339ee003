import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { RefundEstimateScreen } from ".";

function renderEstimate(overrides: Partial<Schemas["RefundEstimate"]> = {}) {
  signInAs("parent");
  testEnvironment.api.family.refundEstimates.push({
    enrollmentId: "enrollment",
    invoiceId: null,
    month: "2026-12",
    periodKind: "paymentDay",
    startDate: "2026-12-27",
    endDate: "2027-01-26",
    amountKRW: 300_000,
    laterKRW: 0,
    balanceKRW: 0,
    sessionDates: [],
    steps: [
      { firstDate: "2026-12-27", lastDate: "2027-01-05", share: "twoThirds", refundKRW: 200_000 },
      { firstDate: "2027-01-06", lastDate: "2027-01-10", share: "half", refundKRW: 150_000 },
      { firstDate: "2027-01-11", lastDate: "2027-01-26", share: "none", refundKRW: 0 },
    ],
    ...overrides,
  });
  return renderScreen(RefundEstimateScreen, { childId: "child", enrollmentId: "enrollment" });
}

it("starts from the step that contains the current date", async () => {
  await renderEstimate();

  expect(await screen.findByText("13 of 31 days passed. You get half back.")).toBeOnTheScreen();
  expect(screen.queryByText("Until Jan 5")).toBeNull();
});

it("lists laterKRW of a period of over a month", async () => {
  await renderEstimate({ laterKRW: 240_000 });

  expect(await screen.findByText("The month not yet begun")).toBeOnTheScreen();
});

it("opens the invoice of a settled period", async () => {
  const { navigationActions } = await renderEstimate({ invoiceId: "invoice", steps: [] });

  await pressButton("View invoice");

  expect(navigationActions).toMatchObject([
    { payload: { name: "FamilyInvoice", params: { invoiceId: "invoice" } } },
  ]);
});

it("shows the empty state after the period's endDate", async () => {
  await renderEstimate({ endDate: "2027-01-07" });

  expect(await screen.findByText("No fees to estimate from")).toBeOnTheScreen();
});
