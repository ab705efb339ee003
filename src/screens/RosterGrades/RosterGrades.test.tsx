import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { RosterGradesScreen } from ".";
import { buildRosterEntry } from "../../../test/factories/roster";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";

async function confirmPreschool() {
  testEnvironment.api.roster.entries.push(
    buildRosterEntry({ grade: "preschool", needsGradeConfirmation: true }),
  );
  await renderMemberScreen(RosterGradesScreen);
  await fireEventAsync.press(await screen.findByRole("radio", { name: "Still preschool" }));
}

it("sends a confirmed grade although it is unchanged", async () => {
  await confirmPreschool();

  await waitFor(() =>
    expect(listRequests("updateRosterEntry")[0]?.body).toEqual({ grade: "preschool" }),
  );
});

it("keeps an answered student listed", async () => {
  await confirmPreschool();

  expect(screen.getByRole("radio", { name: "Still preschool" })).toBeOnTheScreen();
});
