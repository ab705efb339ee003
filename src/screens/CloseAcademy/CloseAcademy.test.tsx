import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { CloseAcademyScreen } from ".";

it("lists only the effects whose count is not zero", async () => {
  testEnvironment.api.ownership.closingPreview.familyCount = 12;

  await renderMemberScreen(CloseAcademyScreen);

  await screen.findByText("Alerts end for 12 families");
  expect(screen.queryByText(/lose access/)).toBeNull();
});

it("sends no request when the confirmation is cancelled", async () => {
  const closeAcademyAccount = jest.fn();
  testEnvironment.api.handlers.closeAcademyAccount = closeAcademyAccount;
  await renderMemberScreen(CloseAcademyScreen);

  await pressButton("Close this account");
  await pressButton("Cancel");

  expect(closeAcademyAccount).not.toHaveBeenCalled();
});
