import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import {
  buildChild,
  buildEnrollment,
  buildFeeItem,
  buildOneTimeCost,
} from "../../../test/factories/household";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { getEnrollmentDetails } from "../../utils/family/fees";
import { calculateHouseholdTotal } from "../../utils/family/householdTotals";
import { EnrollmentFormScreen } from "../EnrollmentForm";
import { FeeChangeScreen } from ".";

const WITH_TEXTBOOK = {
  items: [buildFeeItem(90_000)],
  oneTimeCosts: [buildOneTimeCost("2020-06", 20_000)],
};
const WITH_RAISE = { feeChanges: [{ month: "2020-06", items: [buildFeeItem(300_000)] }] };

function storeEnrollment(overrides) {
  signInAs("parent");
  const enrollment = buildEnrollment(overrides);
  const child = buildChild({ enrollments: [enrollment] });
  testEnvironment.api.family.household.children.push(child);
  return { enrollment, path: { childId: child.id, enrollmentId: enrollment.id } };
}

async function renderJuneFees(overrides, params = {}) {
  const { enrollment, path } = storeEnrollment(overrides);
  await renderScreen(FeeChangeScreen, { ...path, month: "2020-06", ...params });
  await screen.findByLabelText("Amount");
  return enrollment;
}

async function selectMonth(name, fieldName = /^Applies from/) {
  await pressButton(fieldName);
  await fireEventAsync.press(await screen.findByRole("radio", { name }));
}

async function addTextbook() {
  await pressButton("Add item");
  await fireEventAsync.changeText(screen.getAllByLabelText("Item")[1], "Textbook");
  await fireEventAsync.changeText(screen.getAllByLabelText("Amount")[1], "30000");
  await fireEventAsync.press(screen.getAllByRole("radio", { name: "Once" })[1]);
}

/** The stored totals of May, June and July. */
function calculateTotals(enrollment) {
  return ["2020-05", "2020-06", "2020-07"].map((month) =>
    calculateHouseholdTotal([enrollment], month),
  );
}

it("does not copy a one-time cost into a later change", async () => {
  const enrollment = await renderJuneFees(WITH_TEXTBOOK);

  await fireEventAsync.changeText(screen.getByLabelText("Amount"), "110000");
  await selectMonth("Jul");
  await pressButton("Save");

  await waitFor(() => expect(calculateTotals(enrollment)).toEqual([90_000, 110_000, 110_000]));
});

it("keeps an earlier month's fee when a one-time cost is added to it", async () => {
  const enrollment = await renderJuneFees(WITH_RAISE);

  await addTextbook();
  await selectMonth("May");
  await pressButton("Save");

  await waitFor(() => expect(calculateTotals(enrollment)).toEqual([280_000, 300_000, 300_000]));
});

it("stores no fee change for a one-time cost", async () => {
  const enrollment = await renderJuneFees({});

  await addTextbook();
  await pressButton("Save");

  await waitFor(() => expect(calculateTotals(enrollment)).toEqual([250_000, 280_000, 250_000]));
  expect(enrollment.feeChanges).toEqual([]);
});

it("applies an earlier raise to a month with a one-time cost", async () => {
  const enrollment = await renderJuneFees(WITH_TEXTBOOK);

  await selectMonth("May");
  await fireEventAsync.changeText(await screen.findByLabelText("Amount"), "100000");
  await pressButton("Save");

  await waitFor(() => expect(calculateTotals(enrollment)).toEqual([100_000, 120_000, 100_000]));
});

it("restores the old fee in the month from which a change is moved", async () => {
  const enrollment = await renderJuneFees(WITH_RAISE, { previousMonth: "2020-06" });

  await selectMonth("Jul");
  await pressButton("Save");

  await waitFor(() => expect(calculateTotals(enrollment)).toEqual([250_000, 250_000, 300_000]));
});

it("sends the fee that the form started from as expectedFeeKRW", async () => {
  await renderJuneFees(WITH_RAISE);

  await fireEventAsync.changeText(screen.getByLabelText("Amount"), "310000");
  await pressButton("Save");

  await waitFor(() =>
    expect(listRequests("saveFeeChange")).toMatchObject([{ body: { expectedFeeKRW: 300_000 } }]),
  );
});

it("rejects a startMonth on a fee change in the enrollment form", async () => {
  const { enrollment, path } = storeEnrollment(WITH_RAISE);
  await renderScreen(EnrollmentFormScreen, {
    ...path,
    savedValues: getEnrollmentDetails(enrollment),
  });

  await selectMonth("Jun", /^First month/);
  await pressButton("Save");

  expect(await screen.findByText(/^The fees changed in June 2020/)).toBeOnTheScreen();
  expect(listRequests("updateEnrollment")).toEqual([]);
});
