import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { testEnvironment } from "../../test/testEnvironment";
import { restorePersistedStores } from "./createPersistedStore";
import { setSession } from "./session";

it.each([
  ["updateChild", { childId: "child" }, { name: "Minjun", grade: "middle1" }],
  [
    "updateEnrollment",
    { childId: "child", enrollmentId: "enrollment" },
    { academyId: null, label: "Piano", subject: "music", startMonth: "2026-03", endMonth: null },
  ],
  [
    "updateRosterEntry",
    { academyId: "academy", rosterEntryId: "entry" },
    {
      name: "Minjun",
      grade: null,
      status: "paused",
      enrolledOn: "2026-03-02",
      paymentDay: 2,
      amountKRW: null,
      classIds: [],
    },
  ],
  [
    "saveAssessment",
    { academyId: "academy", assessmentId: "assessment" },
    {
      title: "Quiz",
      subject: "math",
      date: "2027-01-04",
      max: 100,
      grades: [{ rosterEntryId: "entry", score: 80, comment: "" }],
    },
  ],
])("sends a stored %s that holds the whole record", async (operationId, path, body) => {
  const handleRequest = jest.fn();
  testEnvironment.api.handlers[operationId] = handleRequest;
  const edit = {
    id: "edit",
    userId: "user",
    status: "pending",
    label: "Edit",
    operationId,
    input: { path, body },
  };
  await AsyncStorage.setItem(
    "queuedEdits",
    JSON.stringify({ state: { edits: [edit] }, version: 1 }),
  );
  await restorePersistedStores();

  setSession({ token: "token", userId: "user", role: "parent" });

  await waitFor(() =>
    expect(handleRequest).toHaveBeenCalledWith(expect.objectContaining({ path, body })),
  );
});
