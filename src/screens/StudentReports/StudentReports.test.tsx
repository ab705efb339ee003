import { screen, waitFor } from "@testing-library/react-native";
import { buildReportSummary } from "../../../test/factories/inbox";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { StudentReportsScreen } from ".";

const OPEN_REPORT_ACTION = { payload: { name: "ReportDetail", params: { reportId: "report" } } };

function renderReports(items: Schemas["ReportSummary"][], generatedIds: string[] = []) {
  const { handlers } = testEnvironment.api;
  handlers.listStudentReports = () => ({ items });
  handlers.generateReports = () => ({ reportIds: generatedIds, editedRosterEntryIds: [] });
  return renderMemberScreen(StudentReportsScreen, {
    rosterEntryId: "entry",
    studentName: "김지우",
  });
}

async function selectDecember() {
  await pressButton("Generate report");
  await pressControl("radio", /December 2026/);
}

it("generates and opens the report of the selected month", async () => {
  const { navigationActions } = await renderReports([], ["report"]);

  await selectDecember();

  await waitFor(() => expect(navigationActions).toMatchObject([OPEN_REPORT_ACTION]));
});

it("opens a listed report without generating it again", async () => {
  const { navigationActions } = await renderReports([buildReportSummary()]);
  await screen.findByText("December 2026");

  await selectDecember();

  expect(navigationActions).toMatchObject([OPEN_REPORT_ACTION]);
  expect(listRequests("generateReports")).toEqual([]);
});

it("opens a report that another member sent after the list was loaded", async () => {
  const reports: Schemas["ReportSummary"][] = [];
  const { navigationActions } = await renderReports(reports);
  await screen.findByText("No reports yet");
  reports.push(buildReportSummary({ status: "sent" }));

  await selectDecember();

  await waitFor(() => expect(navigationActions).toMatchObject([OPEN_REPORT_ACTION]));
});
