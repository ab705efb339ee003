import { onlineManager } from "@tanstack/react-query";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { refuseOperation, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { ReviewFormScreen } from ".";

async function submitReview({ hasRating = true } = {}) {
  signInAs("parent");
  await renderScreen(ReviewFormScreen, { academy: { id: "academy", name: "바른수학학원" } });
  if (hasRating) await fireEventAsync.press(screen.getByRole("radio", { name: "4 out of 5" }));
  await fireEventAsync.changeText(screen.getByLabelText("Your review"), "Kind teachers.");
  await fireEventAsync.press(screen.getByRole("button", { name: "Post review" }));
}

it("sends no review without a rating", async () => {
  await submitReview({ hasRating: false });

  expect(testEnvironment.api.community.savedReviews).toEqual([]);
});

it("keeps the text when the server is unreachable", async () => {
  onlineManager.setOnline(false);

  await submitReview();

  await screen.findByText("We couldn't reach the server. Try again.");
  expect(screen.getByLabelText("Your review")).toHaveDisplayValue("Kind teachers.");
});

it("replaces an earlier review after the parent confirms", async () => {
  refuseOperation("createReview", 409, "reviewExists");
  await submitReview();

  await fireEventAsync.press(await screen.findByRole("button", { name: "Replace" }));

  await screen.findByText("Your review is posted.");
  expect(testEnvironment.api.community.savedReviews).toEqual([
    { rating: 4, text: "Kind teachers." },
  ]);
});
