import { screen } from "@testing-library/react-native";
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
