import { screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { refuseOperation, testEnvironment } from "../../../test/testEnvironment";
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

describe("forbidden", () => {
  async function closeAccount() {
    await renderMemberScreen(CloseAcademyScreen);
    await pressButton("Close this account");
    await pressButton("Close it");
  }

  it("reports the closing after a lost response", async () => {
    testEnvironment.api.handlers.closeAcademyAccount = jest
      .fn()
      .mockRejectedValueOnce(new AxiosError("timeout"))
      .mockRejectedValue(createRefusal(403, "forbidden"));

    await closeAccount();

    expect(await screen.findByText("The academy account is closed.")).toBeOnTheScreen();
  });

  it("shows the error of a first attempt", async () => {
    refuseOperation("closeAcademyAccount", 403, "forbidden", "No access.");

    await closeAccount();

    expect(await screen.findByText("No access.")).toBeOnTheScreen();
  });
});
