import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { buildChild, buildEnrollment, buildOneTimeCost } from "../../../test/factories/household";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { getSeoulDate, getSeoulMonth } from "../../utils/dates";
import { TuitionDueScreen } from ".";

it("lists the typed amounts as incomplete when the invoices fail to load", async () => {
  signInAs("parent");
  testEnvironment.api.family.household.children.push(
    buildChild({ enrollments: [buildEnrollment()] }),
  );
  // The list's own observer retries the query. That request never settles.
  testEnvironment.api.handlers.getFamilyTuition = jest
    .fn(() => new Promise(() => {}))
    .mockRejectedValueOnce(createRefusal(503, "serviceUnavailable", "Try again."));

  await renderScreen(TuitionDueScreen);

  expect(await screen.findByText(/^Linked academies haven't loaded/)).toBeOnTheScreen();
  expect(await screen.findByRole("checkbox", { name: /Bareun Math/ })).toBeOnTheScreen();
});

it("labels an automatic payment", async () => {
  signInAs("parent");
  const enrollments = [buildEnrollment({ paymentDay: 15, isAutoPaid: true })];
  testEnvironment.api.family.household.children.push(buildChild({ enrollments }));

  await renderScreen(TuitionDueScreen);

  expect(await screen.findByText("Jiwoo · Jan 15 · Autopay")).toBeOnTheScreen();
});

it("replaces a free-text enrollment with the invoice after a merge", async () => {
  signInAs("parent");
  const enrollment = buildEnrollment({ academyId: null });
  const { childId } = enrollment;
  const { household, tuition } = testEnvironment.api.family;
  household.children.push(buildChild({ id: childId, enrollments: [enrollment] }));
  tuition.invoices.push({
    id: "invoice",
    childId,
    academyId: "academy",
    academyName: "Daechi Bareun Math Academy",
    month: getSeoulMonth(),
    dueOn: getSeoulDate(),
    amountKRW: 250_000,
    balanceKRW: 250_000,
  });
  await renderScreen(TuitionDueScreen);
  await screen.findByRole("checkbox");

  await pressButton("Merge");

  await waitFor(() => expect(screen.queryByRole("checkbox")).toBeNull());
});

it("marks a cost that was added to a paid month as paid", async () => {
  signInAs("parent");
  const month = getSeoulMonth();
  const enrollment = buildEnrollment({
    oneTimeCosts: [buildOneTimeCost(month, 20_000)],
    paidMonths: [{ month, paidOn: `${month}-01`, payerName: null, oneTimeKRW: 0 }],
  });
  testEnvironment.api.family.household.children.push(
    buildChild({ id: enrollment.childId, enrollments: [enrollment] }),
  );
  await renderScreen(TuitionDueScreen);

  await fireEventAsync.press(
    await screen.findByRole("checkbox", { name: /Added for Jan/, checked: false }),
  );

  expect(await screen.findByRole("checkbox", { checked: true })).toBeOnTheScreen();
});
