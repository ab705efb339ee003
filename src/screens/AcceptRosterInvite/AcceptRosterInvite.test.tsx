import { screen } from "@testing-library/react-native";
import { buildChild } from "../../../test/factories/household";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import {
  holdResponses,
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../../test/testEnvironment";
import { AcceptRosterInviteScreen } from ".";

const INVITE_CODE = "AB3CD-EF4GH";

async function openInviteLink() {
  signInAs("parent");
  const { family, handlers } = testEnvironment.api;
  family.household.children.push(
    buildChild({ name: "하린" }),
    buildChild({ id: "jiwoo", name: "지우" }),
  );
  handlers.previewRosterInvite = () => ({
    academyId: "academy",
    academyName: "한걸음수학학원",
    subjects: ["math"],
    studentName: "김지우",
    grade: null,
    amountKRW: 300_000,
  });
  handlers.acceptRosterInvite = () => undefined;
  await renderScreen(AcceptRosterInviteScreen, { code: INVITE_CODE });
  await screen.findByText("지우");
}

it("links the child whose name matches the roster entry", async () => {
  await openInviteLink();

  await pressButton("Link");

  expect(listRequests("acceptRosterInvite")).toMatchObject([
    { path: { childId: "jiwoo" }, body: { code: INVITE_CODE } },
  ]);
});

it("reports a link that completes after the steps were restarted", async () => {
  await openInviteLink();
  const releaseResponses = holdResponses();
  await pressButton("Link");
  await pressButton("Enter another code");

  releaseResponses();

  expect(await screen.findByText("Academy linked")).toBeOnTheScreen();
});

describe("a code that is used after its preview", () => {
  async function linkWithUsedCode(linkedChildId) {
    await openInviteLink();
    refuseOperation("acceptRosterInvite", 422, "invalidRosterInviteCode");
    testEnvironment.api.handlers.listRosterLinks = () => ({
      items: [{ childId: linkedChildId, academyId: "academy" }],
    });
    await pressButton("Link");
  }

  it("succeeds when the child is linked to the academy", async () => {
    await linkWithUsedCode("jiwoo");

    expect(await screen.findByText("Academy linked")).toBeOnTheScreen();
  });

  it("fails when only a sibling is linked", async () => {
    await linkWithUsedCode("sibling");

    expect(screen.queryByText("Academy linked")).toBeNull();
  });
});

it("navigates a guest to SignIn", async () => {
  const { navigationActions } = await renderScreen(AcceptRosterInviteScreen, { code: INVITE_CODE });

  await pressButton("Sign in to see the invite");

  expect(navigationActions).toMatchObject([{ payload: { name: "SignIn" } }]);
});
