import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAcademy } from "../../../test/factories/academies";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { AcademyDetailScreen } from ".";

async function renderDetail(params) {
  const academy = buildAcademy();
  testEnvironment.api.directory.academies.push(academy);
  const { navigationActions } = await renderScreen(AcademyDetailScreen, {
    academyId: academy.id,
    ...params,
  });
  await screen.findByRole("heading", { name: academy.name });
  return { academy, navigationActions };
}

async function typeNote(text) {
  await pressButton("Write a note");
  fireEvent.changeText(await screen.findByLabelText(/^Note on/), text);
}

it("opens sign-in before a guest writes a note", async () => {
  const { navigationActions } = await renderDetail();

  await pressButton("Write a note");

  expect(navigationActions[0].payload.name).toBe("SignIn");
});

describe("for a parent", () => {
  beforeEach(() => {
    signInAs("parent");
  });

  it("sends the trimmed note", async () => {
    await renderDetail();
    await typeNote(" 토요일 테스트 ");

    await pressButton("Save");

    await waitFor(() =>
      expect(listRequests("saveAcademyNote")).toMatchObject([{ body: { text: "토요일 테스트" } }]),
    );
  });

  it("shows a note that was saved offline as pending", async () => {
    await renderDetail();
    await typeNote("토요일 테스트");
    act(() => onlineManager.setOnline(false));

    await pressButton("Save");

    expect(await screen.findByText("pending")).toBeOnTheScreen();
  });

  it("saves a favorite under the selection on screen", async () => {
    const priceSelection = { subject: ["math"], grade: "elementary" };
    await renderDetail({ priceSelection });

    await pressButton("Add to favorites");

    await waitFor(() =>
      expect(listRequests("addFavorite")).toMatchObject([{ query: priceSelection }]),
    );
  });

  it("opens the chosen child's enrollment form with the academy, course and fee", async () => {
    const child = { id: "child", name: "Jiwoo", enrollments: [] };
    testEnvironment.api.handlers.getHousehold = () => ({ children: [child] });
    const { academy, navigationActions } = await renderDetail();

    await pressButton(/^Add to my child's academies/);
    await pressButton(/Jiwoo/);

    expect(navigationActions[0].payload).toMatchObject({
      name: "EnrollmentForm",
      params: {
        childId: "child",
        initialValues: {
          courseId: academy.courses[0].id,
          academyId: academy.id,
          subject: "math",
          items: [{ amountKRW: 320_000 }],
        },
      },
    });
  });

  it("opens verification with this academy chosen", async () => {
    const { academy, navigationActions } = await renderDetail();

    await pressButton("Are you the director?");

    expect(navigationActions[0].payload).toMatchObject({
      name: "Verification",
      params: { academy: { id: academy.id, name: academy.name } },
    });
  });
});
