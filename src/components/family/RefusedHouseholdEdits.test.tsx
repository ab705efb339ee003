import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { listRequests, refuseOperation, signInAs } from "../../../test/testEnvironment";
import { callApi } from "../../api/client";
import { enqueueEdit } from "../../sync/editQueue";
import { RefusedHouseholdEdits } from "./RefusedHouseholdEdits";

describe("a reopened partial edit", () => {
  beforeEach(async () => {
    signInAs("parent");
    await callApi("createChild", {
      body: { id: "child", name: "Jiwoo", grade: "middle1", phone: "01012345678" },
    });
    refuseOperation("updateChild", 400, "invalidInput");
    enqueueEdit({
      operationId: "updateChild",
      input: { path: { childId: "child" }, body: { name: "Jiho" } },
      label: "Jiho",
    });
    await renderScreen(RefusedHouseholdEdits);
    await pressButton("Fix");
  });

  it("shows the saved value of a field that it lacks", async () => {
    expect(await screen.findByDisplayValue("010-1234-5678")).toBeOnTheScreen();
  });

  it("sends only its own field again", async () => {
    await pressButton("Save");

    await waitFor(() => expect(listRequests("updateChild")).toHaveLength(2));
    expect(listRequests("updateChild")[1].body).toEqual({ name: "Jiho" });
  });
});
