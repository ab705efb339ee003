import { act, screen } from "@testing-library/react-native";
import { OWNER_MEMBERSHIP } from "../../dev/fakeApi/routes/director";
import { INSTRUCTOR_MEMBERSHIP } from "../../test/factories/memberships";
import { renderScreen } from "../../test/renderScreen";
import { signInAs, testEnvironment } from "../../test/testEnvironment";
import { Text } from "../components/ui/Text";
import { cacheMemberships } from "../hooks/api/useMemberships";
import { useCurrentAcademy } from "../hooks/useCurrentAcademy";
import { selectAcademy } from "../state/memberships";
import { renderMemberLayout } from "./MemberLayout";

function AcademyName() {
  return <Text>{useCurrentAcademy().name}</Text>;
}

function renderListingRoute(memberships) {
  testEnvironment.api.handlers.listMemberships = () => ({ memberships, verification: null });
  cacheMemberships(signInAs("director").userId, memberships);
  return renderScreen(() =>
    renderMemberLayout({ route: { name: "Listing" }, children: <AcademyName /> }),
  );
}

it("blocks a screen whose permission the member lacks", async () => {
  await renderListingRoute([INSTRUCTOR_MEMBERSHIP]);

  expect(await screen.findByText("Your role doesn't include this")).toBeOnTheScreen();
});

it("keeps an open screen's academy when another is selected", async () => {
  const academy = { id: "second", name: "둘째학원" };
  await renderListingRoute([OWNER_MEMBERSHIP, { ...OWNER_MEMBERSHIP, academy }]);

  await act(async () => selectAcademy(academy.id));

  expect(screen.getByText(OWNER_MEMBERSHIP.academy.name)).toBeOnTheScreen();
});
