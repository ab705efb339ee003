import { screen } from "@testing-library/react-native";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { PricePositionScreen } from ".";

const GROUPS: Schemas["PriceGroup"][] = [
  { subject: "math", gradeBand: null },
  { subject: "english", gradeBand: null },
];

it("loads the position of the selected subject", async () => {
  testEnvironment.api.handlers.getPricePosition = ({ query }) => ({
    groups: GROUPS,
    favoriteCount: 0,
    position: {
      subject: query?.subject ?? "math",
      gradeBand: null,
      courseName: "정규반",
      monthlyTotalKRW: 300_000,
      neighborhood: null,
      city: null,
    },
  });
  await renderMemberScreen(PricePositionScreen);

  await pressControl("radio", "English");

  expect(await screen.findByText("English, monthly")).toBeOnTheScreen();
});

it("navigates to CourseList when no course has a price", async () => {
  testEnvironment.api.handlers.getPricePosition = () => ({
    groups: [],
    position: null,
    favoriteCount: 0,
  });
  const { navigationActions } = await renderMemberScreen(PricePositionScreen);

  await pressButton("Add tuition");

  expect(navigationActions).toMatchObject([{ payload: { name: "CourseList" } }]);
});
