import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { ListingScreen } from ".";

async function renderReportedListing() {
  testEnvironment.api.listingReports.reports.push({
    id: "report-1",
    topic: "fee",
    details: "월 32만 원이에요",
    createdAt: new Date().toISOString(),
  });
  const result = await renderMemberScreen(ListingScreen);
  await screen.findByText("월 32만 원이에요");
  return result;
}

it("opens the course list from a fee report", async () => {
  const { navigationActions } = await renderReportedListing();

  await pressButton("Edit the fees");

  expect(navigationActions[0].payload.name).toBe("CourseList");
});

it.each([
  ["I fixed it", "corrected"],
  ["It's correct", "dismissed"],
])("settles a report with %j as %s", async (label, outcome) => {
  await renderReportedListing();

  await pressButton(label);
  await pressButton("Notify");

  await waitFor(() => expect(screen.queryByText("Reports to check")).toBeNull());
  expect(listRequests("settleListingReport")).toMatchObject([{ body: { outcome } }]);
});
