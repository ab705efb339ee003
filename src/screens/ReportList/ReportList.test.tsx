import { screen } from "@testing-library/react-native";
import { OWNER_MEMBERSHIP } from "../../../dev/fakeApi/routes/director";
import { buildReportSummary } from "../../../test/factories/inbox";
import { INSTRUCTOR_MEMBERSHIP } from "../../../test/factories/memberships";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { ReportListScreen } from ".";

const renderReports = (membership = OWNER_MEMBERSHIP) =>
  renderMemberScreen(ReportListScreen, { period: "2026-12" }, membership);

async function sendAllDrafts(outdatedReportIds: string[] = []) {
  testEnvironment.api.handlers.sendReports = () => ({
    sentCount: 1 - outdatedReportIds.length,
    outdatedReportIds,
    familyChangedReportIds: [],
  });
  await renderReports();
  await pressButton("Select all");
  await pressButton("Send 1 report");
  await pressButton("Send now");
}

beforeEach(() => {
  const unlinkedDraft = buildReportSummary({
    id: "unlinked",
    rosterEntryId: "harin",
    studentName: "이하린",
    isLinked: false,
  });
  testEnvironment.api.handlers.listReports = () => ({
    items: [buildReportSummary(), unlinkedDraft],
  });
});

it("sends only the drafts with a linked family", async () => {
  await sendAllDrafts();

  expect(listRequests("sendReports")).toMatchObject([
    { body: { reports: [{ id: "report", revision: 1 }] } },
  ]);
});

it("names the month and the students before sending", async () => {
  await renderReports();
  await pressButton("Select all");

  await pressButton("Send 1 report");

  expect(await screen.findByText(/^Dec · 김지우/)).toBeOnTheScreen();
});

it("names the student whose outdated draft was skipped", async () => {
  await sendAllDrafts(["report"]);

  expect(await screen.findByText(/changed after the draft for 김지우/)).toBeOnTheScreen();
});

it("hides draft selection from an instructor", async () => {
  await renderReports(INSTRUCTOR_MEMBERSHIP);
  await screen.findByText("김지우");

  expect(screen.queryByRole("checkbox")).toBeNull();
});
