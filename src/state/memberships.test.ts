import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook } from "@testing-library/react-native";
import { OWNED_ACADEMY, OWNER_MEMBERSHIP } from "../../dev/fakeApi/routes/director";
import { restorePersistedStores } from "./createPersistedStore";
import { getStoredMemberships, selectAcademy, useSelectedMembership } from "./memberships";

const BRANCH_MEMBERSHIP = { ...OWNER_MEMBERSHIP, academy: { id: "branch", name: "분원" } };

it.each([
  [OWNED_ACADEMY, [OWNER_MEMBERSHIP]],
  [null, []],
])("migrates version 1 with the academy %j", async (academy, expectedMemberships) => {
  const state = { userId: "user", academy };
  await AsyncStorage.setItem("ownedAcademy", JSON.stringify({ state, version: 1 }));

  await restorePersistedStores();

  expect(getStoredMemberships("user")).toEqual(expectedMemberships);
});

it.each([
  ["the selected membership", "branch", BRANCH_MEMBERSHIP],
  ["the first membership when the selected one has ended", "ended", OWNER_MEMBERSHIP],
])("returns %s", async (_name, academyId, expectedMembership) => {
  selectAcademy(academyId);

  const { result } = await renderHook(() =>
    useSelectedMembership([OWNER_MEMBERSHIP, BRANCH_MEMBERSHIP]),
  );

  expect(result.current).toEqual(expectedMembership);
});
