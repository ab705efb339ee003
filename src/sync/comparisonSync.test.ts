import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { signInAs } from "../../test/testEnvironment";
import { replaceComparisonEntries, useComparisonStore } from "../state/comparison";
import { restorePersistedStores } from "../state/createPersistedStore";
import { loadComparison } from "./comparisonSync";
import { enqueueEdit } from "./editQueue";

const STORED_ENTRY = {
  academyId: "a",
  courseId: null,
  hours: 12.5,
  coveredHours: 16,
  addedExtras: [{ label: "교재비", amountKRW: 30_000 }],
};
const EXPECTED_ENTRY = { ...STORED_ENTRY, quotedFeeKRW: null };

describe("an entry that was stored without quotedFeeKRW", () => {
  it("is migrated when the store is restored", async () => {
    await AsyncStorage.setItem(
      "comparison",
      JSON.stringify({ version: 1, state: { entries: [STORED_ENTRY] } }),
    );

    await restorePersistedStores();

    expect(useComparisonStore.getState().entries).toEqual([EXPECTED_ENTRY]);
  });

  it("is migrated when it is loaded from a queued edit", async () => {
    onlineManager.setOnline(false);
    replaceComparisonEntries([
      { ...EXPECTED_ENTRY, hours: null, coveredHours: null, addedExtras: [] },
    ]);
    const { userId } = signInAs("parent");
    enqueueEdit({
      operationId: "saveComparison",
      input: { body: { entries: [STORED_ENTRY] } },
      label: "Compare",
    });

    await loadComparison(userId);

    expect(useComparisonStore.getState().entries).toEqual([EXPECTED_ENTRY]);
  });
});
