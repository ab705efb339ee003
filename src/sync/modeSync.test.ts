import { renderHook } from "@testing-library/react-native";
import { OWNER_MEMBERSHIP } from "../../dev/fakeApi/routes/director";
import { signInAs, testEnvironment } from "../../test/testEnvironment";
import { setStoredMemberships, useSelectedMembership } from "../state/memberships";
import { useSessionStore } from "../state/session";
import { saveUnsavedMode, switchMode, switchToNotificationTarget } from "./modeSync";

const SECOND_MEMBERSHIP = { ...OWNER_MEMBERSHIP, academy: { id: "second", name: "둘째학원" } };
const MEMBERSHIPS = [OWNER_MEMBERSHIP, SECOND_MEMBERSHIP];

const getMode = () => useSessionStore.getState().session.role;

it("saves a mode again after its first save fails", async () => {
  signInAs("parent");
  const { handlers } = testEnvironment.api;
  handlers.updateProfile = () => {
    throw new Error("updateProfile is unavailable");
  };
  switchMode("director");
  await Promise.allSettled([saveUnsavedMode()]);
  handlers.updateProfile = jest.fn();

  await saveUnsavedMode();

  expect(handlers.updateProfile.mock.lastCall).toMatchObject([{ body: { role: "director" } }]);
});

describe("switchToNotificationTarget", () => {
  it("selects the academy of a member's notification", () => {
    setStoredMemberships(signInAs("director").userId, MEMBERSHIPS);

    switchToNotificationTarget({ kind: "inquiry", academyId: "second" });

    expect(renderHook(() => useSelectedMembership(MEMBERSHIPS)).result.current).toBe(
      SECOND_MEMBERSHIP,
    );
  });

  it.each([
    ["director", "parent", { kind: "inquiry", academyId: "second" }],
    ["parent", "director", { kind: "attendance", childId: "child", academyId: "second" }],
    ["parent", "parent", { kind: "tuitionChange", academyId: "favorite" }],
    ["student", "student", { kind: "notice", childId: "child" }],
  ])("assigns the role %s to a %s for %j", (expectedMode, initialMode, target) => {
    setStoredMemberships(signInAs(initialMode).userId, MEMBERSHIPS);

    switchToNotificationTarget(target);

    expect(getMode()).toBe(expectedMode);
  });
});
