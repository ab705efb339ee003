import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { RosterClassChangeScreen } from ".";
import { buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { getSeoulDate } from "../../utils/dates";

it("sends one change for the listed students only", async () => {
  const { classes, entries } = testEnvironment.api.roster;
  classes.push({ id: "a", name: "A반" });
  entries.push(...["1", "2", "3"].map((id) => buildRosterEntry({ id })));
  await renderMemberScreen(RosterClassChangeScreen, { rosterEntryIds: ["1", "2", "deleted"] });

  await fireEventAsync.press(await screen.findByRole("checkbox", { name: "A반" }));
  await pressButton("Change class for 2 students");

  await waitFor(() =>
    expect(listRequests("changeRosterClasses")[0]?.body).toEqual({
      rosterEntryIds: ["1", "2"],
      addedClassIds: ["a"],
      removedClassIds: [],
      fromDate: getSeoulDate(),
    }),
  );
});
