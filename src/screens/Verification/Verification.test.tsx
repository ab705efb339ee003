import { screen } from "@testing-library/react-native";
import { OWNED_ACADEMY } from "../../../dev/fakeApi/routes/director";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import {
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { VerificationScreen } from ".";

const VALID_BUSINESS_NUMBER = "1234567891";

async function submitBusiness(businessNo: string) {
  signInAs("director");
  const result = await renderScreen(VerificationScreen, { academy: OWNED_ACADEMY });
  await fillField("Business number", businessNo);
  await fillField("Representative", "박원장");
  await fillField("Opening date", "2019.3.4");
  await pressButton("Submit");
  return result;
}

it("submits the business with openingDate in ISO format", async () => {
  testEnvironment.api.handlers.submitVerification = () => undefined;

  await submitBusiness(VALID_BUSINESS_NUMBER);

  expect(listRequests("submitVerification")).toMatchObject([
    {
      body: {
        academyId: OWNED_ACADEMY.id,
        businessNo: VALID_BUSINESS_NUMBER,
        openingDate: "2019-03-04",
      },
    },
  ]);
});

it("rejects a wrong checksum without a request", async () => {
  await submitBusiness("1234567890");

  expect(await screen.findByText(/^That isn't a valid business number/)).toBeOnTheScreen();
  expect(listRequests("submitVerification")).toEqual([]);
});

it("keeps the input after rateLimited", async () => {
  refuseOperation("submitVerification", 429, "rateLimited");

  await submitBusiness(VALID_BUSINESS_NUMBER);

  expect(await screen.findByText(/^You've reached the request limit/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("박원장")).toBeOnTheScreen();
});

it("shows the result when a retry gets alreadyVerified", async () => {
  refuseOperation("submitVerification", 409, "alreadyVerified");

  const { navigationActions } = await submitBusiness(VALID_BUSINESS_NUMBER);

  expect(navigationActions).toMatchObject([{ payload: { name: "Tabs" } }]);
});
