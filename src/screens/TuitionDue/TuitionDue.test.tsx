import { screen } from "@testing-library/react-native";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { buildChild, buildEnrollment } from "../../../test/factories/household";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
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
