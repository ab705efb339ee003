import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { GradeFormScreen } from ".";
import { buildAcademy } from "../../../test/factories/academies";
import { INSTRUCTOR_MEMBERSHIP } from "../../../test/factories/memberships";
import { buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, refuseOperation, testEnvironment } from "../../../test/testEnvironment";
import { queryClient } from "../../cache/queryClient";
import * as textField from "../../components/forms/TextField";
import { useQueuedEditsStore } from "../../state/queuedEdits";

const STUDENT_COUNT = 1200;
const MAX_RENDERED_ROW_COUNT = 20;

const textFieldSpy = jest.spyOn(textField, "TextField");

function listRenderedScoreLabels() {
  const labels = textFieldSpy.mock.calls.map(([{ label }]) => label);
  return [...new Set(labels.filter((label) => label.startsWith("Score for ")))];
}

function typeText(label: string, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

function addStudents(studentCount: number) {
  const entries = Array.from({ length: studentCount }, (_, index) =>
    buildRosterEntry({ id: `entry-${index}`, name: `Student ${String(index).padStart(4, "0")}` }),
  );
  testEnvironment.api.roster.entries.push(...entries);
  return entries.map(({ id }) => id);
}

async function renderForm(params: object) {
  await renderMemberScreen(GradeFormScreen, params);
  await screen.findByText("Student 0001");
}

describe(`a new assessment of ${STUDENT_COUNT} students`, () => {
  beforeEach(() => renderForm({ rosterEntryIds: addStudents(STUDENT_COUNT) }));

  it("renders only a window of rows", () => {
    expect(listRenderedScoreLabels()).toContain("Score for Student 0000");
    expect(listRenderedScoreLabels().length).toBeLessThanOrEqual(MAX_RENDERED_ROW_COUNT);
  });

  it.each(["90", "900"])("renders no other row again when %s is typed", async (score) => {
    textFieldSpy.mockClear();

    await typeText("Score for Student 0001", score);

    expect(listRenderedScoreLabels()).toEqual(["Score for Student 0001"]);
  });
});

describe("an assessment whose highest score is in an unmounted row", () => {
  beforeEach(() => {
    const grades = addStudents(100).map((rosterEntryId, index) => ({
      rosterEntryId,
      score: index,
      comment: "",
    }));
    return renderForm({
      assessment: {
        id: "assessment",
        title: "Unit 3",
        subject: "math",
        date: "2026-01-05",
        max: 100,
        grades,
      },
    });
  });

  it("sends only the score that was changed", async () => {
    await typeText("Score for Student 0001", "90");

    await pressButton("Save");

    await waitFor(() => expect(listRequests("updateAssessment")).toHaveLength(1));
    expect(listRequests("updateAssessment")[0].body).toEqual({
      grades: [{ rosterEntryId: "entry-1", score: 90 }],
    });
  });

  it("rejects a maximum below that score and names the student", async () => {
    await typeText("Out of", "98");

    await pressButton("Save");

    expect(await screen.findByText("Check the score for Student 0099.")).toBeOnTheScreen();
    expect(useQueuedEditsStore.getState().edits).toEqual([]);
  });

  it("saves after a rejected maximum is corrected", async () => {
    await typeText("Out of", "5");
    await pressButton("Save");
    await screen.findByText(/^Check the score/);
    await typeText("Out of", "99");

    await pressButton("Save");

    await waitFor(() => expect(listRequests("updateAssessment")).toHaveLength(1));
  });
});

it("selects the academy's only subject when the listing loads after the roster", async () => {
  refuseOperation("getAcademy", 500, "internalError");
  await renderForm({ rosterEntryIds: addStudents(2) });

  testEnvironment.api.handlers.getAcademy = () => buildAcademy({ subjects: ["art"] });
  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByRole("button", { name: "Subject: Art" })).toBeOnTheScreen();
});

it("selects the academy's only subject for an instructor", async () => {
  testEnvironment.api.handlers.getAcademy = () => buildAcademy({ subjects: ["art"] });
  refuseOperation("getListing", 403, "forbidden");

  await renderMemberScreen(
    GradeFormScreen,
    { rosterEntryIds: addStudents(2) },
    INSTRUCTOR_MEMBERSHIP,
  );

  expect(await screen.findByRole("button", { name: "Subject: Art" })).toBeOnTheScreen();
});

it("labels the rows of namesakes with their schools", async () => {
  const entries = ["샛별중", "해솔중"].map((school) =>
    buildRosterEntry({ name: "김민준", school }),
  );
  testEnvironment.api.roster.entries.push(...entries);

  await renderMemberScreen(GradeFormScreen, { rosterEntryIds: entries.map(({ id }) => id) });

  expect(await screen.findByLabelText("Score for 김민준 (해솔중)")).toBeOnTheScreen();
});
