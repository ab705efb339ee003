import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { getRosterEntryValues } from "../../utils/roster/edits";
import { RosterEntryFormScreen } from ".";

it("sends only the field that was changed", async () => {
  const entry = buildRosterEntry({
    name: "Minjun",
    contacts: [{ relation: "mother", phone: "01000001001" }],
  });
  testEnvironment.api.roster.entries.push(entry);
  await renderMemberScreen(RosterEntryFormScreen, {
    rosterEntryId: entry.id,
    savedValues: getRosterEntryValues(entry),
  });

  await fireEventAsync.changeText(await screen.findByDisplayValue("Minjun"), "Seojun");
  await pressButton("Save");

  await waitFor(() =>
    expect(listRequests("updateRosterEntry")[0]?.body).toEqual({ name: "Seojun" }),
  );
});
