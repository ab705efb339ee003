import { screen } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { QuestionFormScreen } from ".";

const QUESTION_TEXT = "Is there a placement test?";

async function submitQuestion() {
  const view = await renderScreen(QuestionFormScreen, { academy: buildAcademy({ id: "academy" }) });
  await fillField("Your question", QUESTION_TEXT);
  await pressButton("Post question");
  return view;
}

it("posts the question to the academy", async () => {
  signInAs("parent");
  testEnvironment.api.handlers.createQuestion = () => ({ id: "post" });

  await submitQuestion();

  expect(listRequests("createQuestion")).toMatchObject([
    { path: { academyId: "academy" }, body: { text: QUESTION_TEXT } },
  ]);
});

it("navigates a guest to SignIn with the text kept", async () => {
  const { navigationActions } = await submitQuestion();

  expect(navigationActions).toMatchObject([{ payload: { name: "SignIn" } }]);
  expect(screen.getByDisplayValue(QUESTION_TEXT)).toBeOnTheScreen();
});
