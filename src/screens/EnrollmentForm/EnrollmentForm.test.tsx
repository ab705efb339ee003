import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildChild, buildEnrollment, buildSchedule } from "../../../test/factories/household";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { getEnrollmentDetails } from "../../utils/family/fees";
import { EnrollmentFormScreen } from ".";

async function renderForm(amountText, overrides = {}, enrollments = []) {
  signInAs("parent");
  const child = buildChild({ enrollments });
  testEnvironment.api.family.household.children.push(child);
  const initialValues = { label: "Piano", subject: "music", ...overrides };
  await renderScreen(EnrollmentFormScreen, { childId: child.id, initialValues });
  fireEvent.changeText(screen.getByLabelText("Amount"), amountText);
  return child;
}

const pressSave = () => fireEvent.press(screen.getByRole("button", { name: "Save" }));

describe("EnrollmentFormScreen", () => {
  it.each(["300,000", "300000원", "30만"])("saves %s as 300000", async (amountText) => {
    const child = await renderForm(amountText);

    pressSave();

    await waitFor(() =>
      expect(child.enrollments).toMatchObject([{ items: [{ amountKRW: 300_000 }] }]),
    );
  });

  it("shows an error for a monthly fee of 30", async () => {
    await renderForm("30");

    pressSave();

    expect(await screen.findByText(/^₩30 is too low/)).toBeOnTheScreen();
  });

  it("previews the household's total with the new fee", async () => {
    await renderForm("150000", {}, [buildEnrollment()]);

    expect(await screen.findByText("₩400,000")).toBeOnTheScreen();
  });

  it("previews an overlap with the child's other class", async () => {
    const math = buildEnrollment({ schedules: [buildSchedule([3], "16:00", "17:00")] });

    await renderForm("150000", { schedule: buildSchedule([3], "15:00", "16:20") }, [math]);

    expect(await screen.findByText(/^Piano and Bareun Math overlap by 20/)).toBeOnTheScreen();
  });

  it("saves the selected paymentDay", async () => {
    const child = await renderForm("300000");
    await pressButton(/^Payment day/);
    await pressControl("radio", "10");

    pressSave();

    await waitFor(() => expect(child.enrollments).toMatchObject([{ paymentDay: 10 }]));
  });

  it("saves isAutoPaid when the switch is on", async () => {
    const child = await renderForm("300000", { paymentDay: 25 });
    fireEvent.press(screen.getByRole("switch", { name: /^Autopay/ }));

    pressSave();

    await waitFor(() => expect(child.enrollments).toMatchObject([{ isAutoPaid: true }]));
  });

  it("sends only the fields that differ from savedValues", async () => {
    signInAs("parent");
    const enrollment = buildEnrollment();
    const child = buildChild({ enrollments: [enrollment] });
    testEnvironment.api.family.household.children.push(child);
    await renderScreen(EnrollmentFormScreen, {
      childId: child.id,
      enrollmentId: enrollment.id,
      savedValues: getEnrollmentDetails(enrollment),
      initialValues: { label: "Violin" },
    });

    pressSave();

    await waitFor(() =>
      expect(listRequests("updateEnrollment")[0]?.body).toEqual({ label: "Violin" }),
    );
  });

  it("does not save a discount that exceeds the fees", async () => {
    const child = await renderForm("10000");
    fireEvent.press(screen.getByRole("checkbox", { name: "Discount" }));

    pressSave();
    await screen.findByText("Please check the marked fields.");

    expect(child.enrollments).toEqual([]);
  });

  it("shows an error when endMonth is before startMonth", async () => {
    await renderForm("10000", { startMonth: "2027-01", endMonth: "2026-12" });

    pressSave();

    expect(
      await screen.findByText("The last month can't be before the first month."),
    ).toBeOnTheScreen();
  });
});
