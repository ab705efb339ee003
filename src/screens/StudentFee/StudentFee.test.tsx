import { screen } from "@testing-library/react-native";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { buildRosterEntry } from "../../../test/factories/roster";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { StudentFeeScreen } from ".";

async function renderFeeForm() {
  const { billing, roster } = testEnvironment.api;
  roster.entries.push(buildRosterEntry({ id: "entry" }));
  billing.fees.push({ fromMonth: "2026-01", tuitionKRW: 300_000, items: [] });
  await renderMemberScreen(StudentFeeScreen, { rosterEntryId: "entry" });
}

it("applies a new tuition from the next month by default", async () => {
  await renderFeeForm();
  await fillField("Tuition", "320000");

  await pressButton("Save");

  expect(listRequests("saveStudentFee")).toMatchObject([
    { body: { fromMonth: "2027-02", tuitionKRW: 320_000 } },
  ]);
});

it("saves nothing when the invoice change preview is cancelled", async () => {
  testEnvironment.api.handlers.previewStudentFee = () => ({
    changedInvoices: [{ month: "2027-01", previousKRW: 300_000, amountKRW: 320_000 }],
    keptMonths: [],
  });
  await renderFeeForm();
  await pressButton("Save");

  await pressButton("Cancel");

  expect(listRequests("saveStudentFee")).toEqual([]);
});

it("rejects a discount of 101 percent", async () => {
  await renderFeeForm();
  await pressButton("Discount");
  await fillField("Percentage", "101");

  await pressButton("Save");

  expect(await screen.findByText("Enter a number from 1 to 100.")).toBeOnTheScreen();
});

describe("after studentFeeChanged", () => {
  const SHUTTLE = { kind: "extra", label: "Shuttle", amountKRW: 30_000 };
  const STORED_FEE = { fromMonth: "2027-02", tuitionKRW: 300_000, items: [SHUTTLE] };

  async function saveStaleFee() {
    await renderFeeForm();
    await fillField("Tuition", "320000");
    testEnvironment.api.billing.fees.push(STORED_FEE);
    testEnvironment.api.handlers.saveStudentFee = jest
      .fn()
      .mockRejectedValueOnce(createRefusal(409, "studentFeeChanged", "Check them."));
    await pressButton("Save");
    await screen.findByText("Check them.");
  }

  it("shows the input with the other member's item", async () => {
    await saveStaleFee();

    expect(screen.getByDisplayValue("320,000")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Shuttle")).toBeOnTheScreen();
  });

  it("sends the stored fees as expectedFees of the next save", async () => {
    await saveStaleFee();

    await pressButton("Save");

    expect(listRequests("saveStudentFee")).toMatchObject([
      { body: { expectedFees: [{ items: [] }] } },
      { body: { expectedFees: [{ items: [] }, STORED_FEE] } },
    ]);
  });
});
