import { screen } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { ReviewsScreen } from ".";

const OWN_REVIEW = { rating: 4, text: "Small classes." };

function renderWithOwnReview({ isHidden }: { isHidden: boolean }) {
  signInAs("parent");
  testEnvironment.api.handlers.listReviews = () => ({
    items: [],
    nextCursor: null,
    summary: { rating: null, reviewCount: 0, distribution: [], blockedCount: 0 },
    ownReview: { ...OWN_REVIEW, isHidden },
  });
  return renderScreen(ReviewsScreen, { academy: buildAcademy() });
}

it("opens the form with the user's existing review", async () => {
  const { navigationActions } = await renderWithOwnReview({ isHidden: false });

  await pressButton("Edit your review");

  expect(navigationActions).toMatchObject([
    { payload: { name: "ReviewForm", params: { review: OWN_REVIEW } } },
  ]);
});

it("hides the edit action for a review that the operator hid", async () => {
  await renderWithOwnReview({ isHidden: true });
  await screen.findByText("Our team has hidden your review.");

  expect(screen.queryByText("Edit your review")).toBeNull();
});
