import { screen, waitFor } from "@testing-library/react-native";
import { buildAverage, buildChild, buildEnrollment } from "../../../test/factories/household";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { MyFamilyScreen } from ".";

async function renderChild(overrides) {
  signInAs("parent");
  testEnvironment.api.family.household.children.push(buildChild(overrides));
  await renderScreen(MyFamilyScreen);
}

it("counts two subjects at one academy as one academy", async () => {
  await renderChild({ enrollments: [buildEnrollment(), buildEnrollment({ subject: "science" })] });

  expect(await screen.findByText("1 academy")).toBeOnTheScreen();
});

it("shows both compared amounts and the areas of the averages", async () => {
  await renderChild({
    enrollments: [
      buildEnrollment({ average: buildAverage(300_000) }),
      buildEnrollment({ average: { ...buildAverage(280_000), areaName: "강남구" } }),
      buildEnrollment(),
    ],
  });

  expect(await screen.findByText("Your compared fees: ₩500,000")).toBeOnTheScreen();
  expect(screen.getByText("대치동·강남구 average, same subjects: ₩580,000")).toBeOnTheScreen();
});

it.each([
  ["Started", "elementary1"],
  ["Not yet", "preschool"],
])("sends the answer %s to the school year question as %s", async (answer, grade) => {
  await renderChild({ grade: "preschool", needsGradeConfirmation: true });

  await pressButton(answer);

  await waitFor(() => expect(listRequests("updateChild")).toMatchObject([{ body: { grade } }]));
});
