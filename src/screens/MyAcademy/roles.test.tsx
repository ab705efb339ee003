import { screen, waitFor } from "@testing-library/react-native";
import { INSTRUCTOR_MEMBERSHIP, MANAGER_MEMBERSHIP } from "../../../test/factories/memberships";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { queryClient } from "../../cache/queryClient";
import { MyAcademyScreen } from ".";

async function renderHome(membership) {
  await renderMemberScreen(MyAcademyScreen, undefined, membership);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

it("opens the roster of an instructor's class", async () => {
  const { navigationActions } = await renderMemberScreen(
    MyAcademyScreen,
    undefined,
    INSTRUCTOR_MEMBERSHIP,
  );

  await pressButton(/중1 A반/);

  expect(navigationActions).toMatchObject([
    { payload: { name: "Roster", params: { filter: INSTRUCTOR_MEMBERSHIP.classes[0].id } } },
  ]);
});

it.each([
  ["Listing", MANAGER_MEMBERSHIP.role, MANAGER_MEMBERSHIP],
  ["Inquiries", INSTRUCTOR_MEMBERSHIP.role, INSTRUCTOR_MEMBERSHIP],
])("hides %s from the %s role", async (name, _role, membership) => {
  await renderHome(membership);

  expect(screen.queryByRole("button", { name })).toBeNull();
});

it.each([
  ["getListing", MANAGER_MEMBERSHIP.role, MANAGER_MEMBERSHIP],
  ["getInquiryBoard", INSTRUCTOR_MEMBERSHIP.role, INSTRUCTOR_MEMBERSHIP],
])("sends no %s for the %s role", async (operationId, _role, membership) => {
  await renderHome(membership);

  const operationIds = testEnvironment.api.requests.map((request) => request.operationId);
  expect(operationIds).not.toContain(operationId);
});
