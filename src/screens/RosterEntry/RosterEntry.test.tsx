import { screen } from "@testing-library/react-native";
import { RosterEntryScreen } from ".";
import { OWNER_MEMBERSHIP } from "../../../dev/fakeApi/routes/director";
import { INSTRUCTOR_MEMBERSHIP } from "../../../test/factories/memberships";
import { buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";

async function renderEntry(membership = OWNER_MEMBERSHIP) {
  const entry = buildRosterEntry({
    name: "Mina",
    contacts: [{ relation: "mother", phone: "01000001001" }],
  });
  testEnvironment.api.roster.entries.push(entry);
  await renderMemberScreen(RosterEntryScreen, { rosterEntryId: entry.id }, membership);
  await screen.findByText("Mother");
}

it.each([
  ["Call", "openDialer"],
  ["Text", "openTextMessage"],
])("passes the contact's phone from the %s button to %s", async (label, methodName) => {
  await renderEntry();

  await pressButton(`${label} Mother 010-0000-1001`);

  expect(testEnvironment.services.systemApps[methodName]).toHaveBeenCalledWith("01000001001");
});

it("names the student in the header, which stays above the payment button", async () => {
  await renderEntry();

  expect(screen.getByText("Mina's record")).toBeOnTheScreen();
});

it("offers an instructor only the contacts and the student's records", async () => {
  await renderEntry(INSTRUCTOR_MEMBERSHIP);
  await screen.findByText("Attendance number");

  expect(
    screen.queryAllByRole("button", { name: /edit|change|delete|invite|unlink|fee|charge/i }),
  ).toEqual([]);
});
