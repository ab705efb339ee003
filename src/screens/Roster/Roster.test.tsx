import { fireEvent, screen } from "@testing-library/react-native";
import { INSTRUCTOR_MEMBERSHIP } from "../../../test/factories/memberships";
import { buildInvoice, buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { RosterScreen } from ".";

async function renderRoster(entries, params, membership) {
  testEnvironment.api.roster.entries.push(...entries.map(buildRosterEntry));
  const result = await renderMemberScreen(RosterScreen, params, membership);
  await screen.findByLabelText("Name or initials");
  return result;
}

describe("RosterScreen", () => {
  it("finds a withdrawn student by initial consonants", async () => {
    await renderRoster([{ name: "김지우" }, { name: "박도윤", status: "withdrawn" }]);

    fireEvent.changeText(screen.getByLabelText("Name or initials"), "ㅂㄷㅇ");

    expect(screen.getByRole("checkbox")).toHaveAccessibleName("Select 박도윤");
  });

  it("offers an instructor no payment action for a selection", async () => {
    await renderRoster([{ name: "김지우" }], undefined, INSTRUCTOR_MEMBERSHIP);

    await pressButton("Select all");

    expect(screen.getByText("Notice")).toBeOnTheScreen();
    expect(screen.queryByText(/paid|remind/i)).toBeNull();
  });

  it("opens the notice composer with only the filtered students", async () => {
    const { navigationActions } = await renderRoster(
      [
        { id: "overdue", invoices: [buildInvoice()] },
        { id: "settled", invoices: [buildInvoice({ status: "paid" })] },
      ],
      { filter: "unpaid" },
    );

    await pressButton("Select all");
    await pressButton("Notice");

    expect(navigationActions).toMatchObject([
      { payload: { name: "NoticeComposer", params: { rosterEntryIds: ["overdue"] } } },
    ]);
  });
});
