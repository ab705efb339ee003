import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { buildRosterEntry } from "../../../test/factories/roster";
import { fillField } from "../../../test/fillField";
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

describe("birthDate", () => {
  async function submitBirthDate(text: string) {
    await renderMemberScreen(RosterEntryFormScreen, { initialValues: { name: "Minjun" } });
    await fillField("Date of birth", text);
    await pressButton("Save");
  }

  it.each(["20140305", "140305", "2014. 3. 5.", "２０１４０３０５"])(
    "is parsed from %j",
    async (text) => {
      await submitBirthDate(text);

      await waitFor(() =>
        expect(listRequests("addRosterEntries")).toMatchObject([
          { body: { entries: [{ birthDate: "2014-03-05" }] } },
        ]),
      );
    },
  );

  it.each(["20140230", "20990305", "unknown"])("shows an error for %j", async (text) => {
    await submitBirthDate(text);

    expect(await screen.findByText(/^Enter eight digits/)).toBeOnTheScreen();
  });
});

describe("an enrollment date that changes an invoice", () => {
  async function submitEnrollmentDate() {
    const entry = buildRosterEntry();
    testEnvironment.api.roster.entries.push(entry);
    testEnvironment.api.handlers.previewEnrollmentDate = () => ({
      changedInvoices: [{ month: "2026-01", previousKRW: 300_000, amountKRW: 0 }],
      keptMonths: [],
    });
    await renderMemberScreen(RosterEntryFormScreen, {
      rosterEntryId: entry.id,
      savedValues: getRosterEntryValues(entry),
      initialValues: { enrolledOn: "2027-03-02" },
    });
    await pressButton("Save");
    await screen.findByText(/₩300,000 → ₩0/);
  }

  it("is not sent while the amounts await confirmation", async () => {
    await submitEnrollmentDate();

    expect(listRequests("updateRosterEntry")).toEqual([]);
  });

  it("is sent after the confirmation", async () => {
    await submitEnrollmentDate();

    await pressButton("Apply");

    await waitFor(() => expect(listRequests("updateRosterEntry")).toHaveLength(1));
  });
});
