import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { SentInquiriesScreen } from ".";

function renderInquiries(items: Schemas["SentInquiry"][]) {
  signInAs("parent");
  testEnvironment.api.handlers.listSentInquiries = () => ({ items, nextCursor: null });
  return renderScreen(SentInquiriesScreen);
}

it("marks an inquiry to a closed account as undelivered", async () => {
  await renderInquiries([
    {
      id: "inquiry",
      academyId: "academy",
      academyName: "한걸음수학학원",
      stage: "new",
      childGrade: "middle1",
      phone: "01000000351",
      message: "Is there an evening class?",
      createdAt: "2027-01-05T07:00:00.000Z",
      isAccountClosed: true,
    },
  ]);

  expect(await screen.findByText("No longer delivered")).toBeOnTheScreen();
});

it("navigates to Search from the empty state", async () => {
  const { navigationActions } = await renderInquiries([]);

  await pressButton("Find an academy");

  expect(navigationActions).toMatchObject([{ payload: { params: { screen: "Search" } } }]);
});
