import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  buildChild,
  buildEnrollment,
  buildFeeItem,
  buildOneTimeCost,
} from "../../test/factories/household";
import { applyHouseholdEdits } from "../utils/family/householdEdits";
import { calculateHouseholdTotal, getAllEnrollments } from "../utils/family/householdTotals";
import { useQueuedEditsStore } from "./queuedEdits";

const PATH = { childId: "child", enrollmentId: "enrollment", month: "2027-01" };
const ITEMS = [
  { label: "Tuition", amountKRW: 110_000, recurrence: "monthly", isDiscount: false },
  { label: "Textbook", amountKRW: 20_000, recurrence: "oneTime", isDiscount: false },
];

async function restoreEdit(operationId, input) {
  const edit = { id: "edit", userId: "user", status: "pending", label: "Math", operationId, input };
  await AsyncStorage.setItem(
    "queuedEdits",
    JSON.stringify({ version: 1, state: { edits: [edit] } }),
  );
  await useQueuedEditsStore.persist.rehydrate();
  return useQueuedEditsStore.getState().edits;
}

/** The totals of January and February, for a stored fee of 90,000 with a textbook in January. */
function calculateTotals(edits) {
  const enrollment = buildEnrollment({
    id: "enrollment",
    items: [buildFeeItem(90_000)],
    oneTimeCosts: [buildOneTimeCost("2027-01", 20_000)],
  });
  const household = { children: [buildChild({ id: "child", enrollments: [enrollment] })] };
  const enrollments = getAllEnrollments(applyHouseholdEdits(household, edits));
  return ["2027-01", "2027-02"].map((month) => calculateHouseholdTotal(enrollments, month));
}

describe("an edit of queue version 1", () => {
  it("charges a new enrollment's one-time item in startMonth only", async () => {
    const body = { id: "new", startMonth: "2027-01", endMonth: null, items: ITEMS };

    const edits = await restoreEdit("createEnrollment", { path: { childId: "child" }, body });

    expect(calculateTotals(edits)).toEqual([240_000, 200_000]);
  });

  it("does not duplicate the one-time item that a fee change repeats", async () => {
    const edits = await restoreEdit("saveFeeChange", { path: PATH, body: { items: ITEMS } });

    expect(calculateTotals(edits)).toEqual([130_000, 110_000]);
  });

  it("deletes a fee change with its one-time items", async () => {
    const edits = await restoreEdit("deleteFeeChange", { path: PATH });

    expect(calculateTotals(edits)).toEqual([90_000, 90_000]);
  });

  it("keeps the input of another operation", async () => {
    const input = { path: PATH, body: { endMonth: "2027-01" } };

    expect(await restoreEdit("updateEnrollment", input)).toMatchObject([{ id: "edit", input }]);
  });
});
