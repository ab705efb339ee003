import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { buildChildDay } from "../../../test/factories/attendance";
import { buildAverage, buildChild, buildEnrollment } from "../../../test/factories/household";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { formatDate, getSeoulMonth, shiftMonth } from "../../utils/dates";
import { MyFamilyScreen } from ".";

async function renderFamily(enrollments = []) {
  signInAs("parent");
  testEnvironment.api.family.household.children.push(buildChild({ enrollments }));
  await renderScreen(MyFamilyScreen);
  await screen.findByRole("heading", { name: "Hello, Haneul" });
}

async function addChild(name) {
  await pressButton("Add child");
  fireEvent.changeText(await screen.findByLabelText("Name"), name);
  fireEvent.press(screen.getAllByRole("radio")[0]);
  await pressButton("Save");
}

function refuseNewChildren() {
  testEnvironment.api.handlers.createChild = jest.fn(() =>
    Promise.reject(createRefusal(422, "tooManyChildren", "No more children.")),
  );
}

describe("MyFamilyScreen", () => {
  it("lists the enrollments of a tapped month", async () => {
    const lastMonth = shiftMonth(getSeoulMonth(), -1);
    await renderFamily([buildEnrollment({ label: "Piano", endMonth: lastMonth })]);

    await pressButton(`${formatDate(lastMonth, "yearMonth")}: ₩250,000`);

    expect(await screen.findByText("Piano")).toBeOnTheScreen();
  });

  it("names the enrollments that have no average", async () => {
    await renderFamily([
      buildEnrollment({ average: buildAverage(300_000) }),
      buildEnrollment({ label: "Piano" }),
    ]);

    expect(screen.getByText("Not compared, as there is no average: Piano")).toBeOnTheScreen();
  });

  it("reports when an average is the district's", async () => {
    const average = { ...buildAverage(300_000), level: "sigungu", areaName: "강남구" };
    await renderFamily([buildEnrollment({ average })]);

    await pressButton("₩50,000 below average");

    expect(await screen.findByText(/강남구 average ₩300,000.*the district/)).toBeOnTheScreen();
  });

  it.each([
    { isPaired: false, share: null, chipCount: 0 },
    { isPaired: true, share: null, chipCount: 1 },
    {
      isPaired: true,
      share: { remainingSeconds: 60, isPaused: false, positionAgeSeconds: 0 },
      chipCount: 1,
    },
  ])(
    "shows $chipCount location chips when isPaired is $isPaired and share is $share",
    async ({ chipCount, ...status }) => {
      const day = buildChildDay();
      testEnvironment.api.attendance.childDays.push(day);
      testEnvironment.api.handlers.listChildSafetyStatuses = () => ({
        items: [{ childId: day.childId, childName: day.childName, alarmAt: null, ...status }],
      });

      await renderFamily();

      await screen.findByText(new RegExp(day.academyName));
      expect(screen.queryAllByText("Map")).toHaveLength(chipCount);
    },
  );

  it("keeps a saved child on screen while the refetch is pending", async () => {
    await renderFamily();
    const getHousehold = jest.fn(() => new Promise(jest.fn()));
    testEnvironment.api.handlers.getHousehold = getHousehold;

    await addChild("Seojun");
    await waitFor(() => expect(getHousehold).toHaveBeenCalled());

    expect(screen.getByText(/^Seojun · /)).toBeOnTheScreen();
  });

  it("shows the server's message for a rejected edit", async () => {
    refuseNewChildren();
    await renderFamily();

    await addChild("Seojun");

    expect(await screen.findAllByText("No more children.")).not.toHaveLength(0);
  });

  it("reopens a rejected edit with its input", async () => {
    refuseNewChildren();
    await renderFamily();
    await addChild("Seojun");
    await waitFor(() => expect(screen.queryAllByLabelText("Name").length).toBe(0));

    await pressButton("Fix");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Seojun");
  });

  it("keeps a rejected child's id in the correction", async () => {
    refuseNewChildren();
    await renderFamily();
    await addChild("Seojun");
    await waitFor(() => expect(screen.queryAllByLabelText("Name").length).toBe(0));
    const { createChild } = testEnvironment.api.handlers;

    await pressButton("Fix");
    await pressButton("Save");
    await waitFor(() => expect(createChild).toHaveBeenCalledTimes(2));

    const [refusedId, correctedId] = createChild.mock.calls.map(([{ body }]) => body.id);
    expect(correctedId).toBe(refusedId);
  });
});
