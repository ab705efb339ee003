import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { FamilyInvitesScreen } from ".";

const MOTHER = { relation: "mother", phone: "01000000001" };
const FATHER = { relation: "father", phone: "01000000002" };

function renderInvites(...entries) {
  testEnvironment.api.roster.entries.push(
    ...entries.map((entry) => buildRosterEntry({ isLinked: false, ...entry })),
  );
  return renderMemberScreen(FamilyInvitesScreen);
}

async function printSlips() {
  const { share } = testEnvironment.services.pdf;
  await pressButton(/^Print/);
  await waitFor(() => expect(share).toHaveBeenCalled());
  return share.mock.calls[0][0].html;
}

it("prints slips only for active, unlinked students", async () => {
  await renderInvites(
    { name: "Harin" },
    { name: "Doyun", isLinked: true },
    { name: "Sua", status: "withdrawn" },
  );

  expect((await printSlips()).match(/Harin|Doyun|Sua/g)).toEqual(["Harin"]);
});

it("escapes a student's name on the slip", async () => {
  await renderInvites({ name: "<b>Harin" });

  expect(await printSlips()).not.toContain("<b>Harin");
});

it("opens a text message with the link to the chosen contact", async () => {
  await renderInvites({ contacts: [MOTHER, FATHER] });

  await pressButton(/^Text the invite/);
  await fireEventAsync.press(await screen.findByRole("radio", { name: /Father/ }));

  await waitFor(() =>
    expect(testEnvironment.services.systemApps.openTextMessage).toHaveBeenCalledWith(
      FATHER.phone,
      expect.stringContaining("/invite#ABCDE-10000"),
    ),
  );
});

it("offers no text message to a student's own phone", async () => {
  await renderInvites({ contacts: [{ relation: "student", phone: "01000000003" }] });

  expect(await screen.findByRole("button", { name: /^Share the invite/ })).toBeOnTheScreen();
});
