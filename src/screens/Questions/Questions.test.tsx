import { screen } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { buildPost } from "../../../test/factories/community";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { QuestionsScreen } from ".";

it("opens the form from the empty state", async () => {
  const { navigationActions } = await renderScreen(QuestionsScreen, { academy: buildAcademy() });
  await screen.findByText("No questions yet");

  await pressButton("Ask a question");

  expect(navigationActions).toMatchObject([{ payload: { name: "QuestionForm" } }]);
});

it("lists a closed academy's questions without the ask action", async () => {
  testEnvironment.api.handlers.listQuestions = () => ({
    items: [buildPost()],
    nextCursor: null,
    questionCount: 1,
  });

  await renderScreen(QuestionsScreen, { academy: buildAcademy({ status: "closed" }) });

  expect(await screen.findByText(/placement test/)).toBeOnTheScreen();
  expect(screen.queryByText("Ask a question")).toBeNull();
});
