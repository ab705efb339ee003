import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { GradeListScreen } from ".";

const ASSESSMENT: Schemas["Assessment"] = {
  id: "assessment",
  title: "Unit 3 test",
  subject: "english",
  date: "2027-01-05",
  max: 100,
  isShared: false,
  grades: [
    { rosterEntryId: "jiwoo", score: 90, comment: "" },
    { rosterEntryId: "harin", score: 70, comment: "" },
    { rosterEntryId: "doyun", score: null, comment: "Absent" },
  ],
};

beforeEach(() => {
  testEnvironment.api.handlers.listAssessments = () => ({ items: [ASSESSMENT], nextCursor: null });
});

it("excludes a null score from the average", async () => {
  await renderMemberScreen(GradeListScreen);

  expect(await screen.findByText("80")).toBeOnTheScreen();
});

it("opens a new form with the latest assessment's subject", async () => {
  const { navigationActions } = await renderMemberScreen(GradeListScreen);
  await screen.findByText(ASSESSMENT.title);

  await pressButton("Enter grades");

  expect(navigationActions).toMatchObject([
    { payload: { name: "GradeForm", params: { subject: "english" } } },
  ]);
});
