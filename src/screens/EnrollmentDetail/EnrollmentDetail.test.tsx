import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { buildChild, buildEnrollment, buildFeeItem } from "../../../test/factories/household";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { getSeoulMonth } from "../../utils/dates";
import { FeeChangeScreen } from "../FeeChange";
import { EnrollmentDetailScreen } from ".";

/** Renders `Screen` for an enrollment whose fee rose from 250,000 to 300,000 in June 2020. */
async function renderEnrollment(Screen, params = {}) {
  signInAs("parent");
  const enrollment = buildEnrollment({
    feeChanges: [{ month: "2020-06", items: [buildFeeItem(300_000)] }],
  });
  const child = buildChild({ enrollments: [enrollment] });
  testEnvironment.api.family.household.children.push(child);
  await renderScreen(Screen, { childId: child.id, enrollmentId: enrollment.id, ...params });
  return { child, enrollment };
}

describe("EnrollmentDetailScreen", () => {
  it("ends an enrollment in the current month by default", async () => {
    const { enrollment } = await renderEnrollment(EnrollmentDetailScreen);

    await pressButton("End enrollment");
    await pressButton("Save");

    await waitFor(() => expect(enrollment.endMonth).toBe(getSeoulMonth()));
  });

  it("sends only endMonth to end an enrollment", async () => {
    await renderEnrollment(EnrollmentDetailScreen);

    await pressButton("End enrollment");
    await pressButton("Save");

    await waitFor(() =>
      expect(listRequests("updateEnrollment")[0]?.body).toEqual({ endMonth: getSeoulMonth() }),
    );
  });

  it("deletes an enrollment after confirmation", async () => {
    const { child } = await renderEnrollment(EnrollmentDetailScreen);

    await pressButton("Delete enrollment");
    await pressButton("Delete");

    await waitFor(() => expect(child.enrollments).toEqual([]));
  });
});

describe("FeeChangeScreen", () => {
  it("shows the fees of the selected month", async () => {
    await renderEnrollment(FeeChangeScreen, { month: "2020-06" });

    await pressButton("Applies from: June 2020");
    await fireEventAsync.press(await screen.findByRole("radio", { name: "May" }));

    expect(await screen.findByDisplayValue("250,000")).toBeOnTheScreen();
  });

  it("removes a fee change after confirmation", async () => {
    const { enrollment } = await renderEnrollment(FeeChangeScreen, { month: "2020-06" });

    await pressButton("Remove this change");
    await pressButton("Delete");

    await waitFor(() => expect(enrollment.feeChanges).toEqual([]));
  });
});
