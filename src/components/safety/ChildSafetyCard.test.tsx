import { screen } from "@testing-library/react-native";
import { INSTRUCTOR_MEMBERSHIP } from "../../../test/factories/memberships";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { MyAcademyScreen } from "../../screens/MyAcademy";
import { ChildSafetyCard } from "./ChildSafetyCard";

function addPairedChild(overrides = {}) {
  testEnvironment.api.safety.childStatuses.push({
    childId: "child",
    childName: "Jiwoo",
    isPaired: true,
    alarmAt: null,
    share: null,
    ...overrides,
  });
}

it("shows an alarm on the academy home of a guardian who works there", async () => {
  addPairedChild({ alarmAt: "2027-01-08T07:01:00.000Z" });

  await renderMemberScreen(MyAcademyScreen, undefined, INSTRUCTOR_MEMBERSHIP);

  await screen.findByText("중1 A반");
  expect(await screen.findByText("Jiwoo sounded the alarm")).toBeOnTheScreen();
});

it("offers the settings to the guardian of a paired child when notifications are denied", async () => {
  signInAs("parent");
  addPairedChild();
  testEnvironment.services.notifications.getPermission.mockResolvedValue("denied");

  await renderScreen(ChildSafetyCard);

  expect(await screen.findByRole("button", { name: /settings/i })).toBeOnTheScreen();
});
