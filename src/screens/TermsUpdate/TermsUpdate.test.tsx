import { screen } from "@testing-library/react-native";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs } from "../../../test/testEnvironment";
import { TermsUpdateScreen } from ".";

async function checkTerms() {
  signInAs("parent");
  await renderScreen(TermsUpdateScreen);
  await pressControl("checkbox", /terms of service/);
}

it("disables acceptance while the privacy policy is unchecked", async () => {
  await checkTerms();

  expect(screen.getByRole("button", { name: "Agree and continue" })).toBeDisabled();
});

it("sends the acceptance when both documents are checked", async () => {
  await checkTerms();
  await pressControl("checkbox", /privacy policy/);

  await pressButton("Agree and continue");

  expect(listRequests("acceptTerms")).toHaveLength(1);
});
