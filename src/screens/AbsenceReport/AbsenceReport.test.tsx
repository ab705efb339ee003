import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AbsenceReportScreen } from ".";
import { buildAbsenceReport, buildStudentSession } from "../../../test/factories/attendance";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { invalidateQueries } from "../../cache/queryClient";

async function renderForm(overrides, params) {
  const classSession = {
    ...buildStudentSession(overrides),
    id: "session",
    childId: "child",
    childName: "Mina",
    academyName: "Math",
  };
  testEnvironment.api.classSessions.childSessions.push(classSession);
  signInAs("parent");
  await renderScreen(AbsenceReportScreen, params);
  return classSession;
}

it("does not substitute another session for one that has ended", async () => {
  await renderForm({}, { childId: "child", classSessionId: "ended" });

  await screen.findByText("Choose a class");

  expect(screen.queryByText("Send to the academy")).not.toBeOnTheScreen();
});

it("does not substitute a sibling's session when the default one leaves the list", async () => {
  const classSession = await renderForm({});
  await screen.findByText("Send to the academy");

  Object.assign(classSession, { id: "siblingSession", childId: "sibling" });
  await act(() => invalidateQueries(["upcomingClassSessions"]));

  expect(await screen.findByText("Choose a class")).toBeOnTheScreen();
});

it("withdraws a report after confirmation", async () => {
  const classSession = await renderForm({ report: buildAbsenceReport() });

  await userEvent.press(await screen.findByText("Withdraw"));
  await screen.findByText(/will be on time/);
  await userEvent.press(screen.getAllByText("Withdraw").at(-1));

  await waitFor(() => expect(classSession.report).toBeNull());
});
