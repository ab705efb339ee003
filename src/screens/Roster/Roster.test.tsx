import { fireEvent, screen } from "@testing-library/react-native";
import { buildInvoice, buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { RosterScreen } from ".";

async function renderRoster(entries, params) {
  testEnvironment.api.roster.entries.push(...entries.map(buildRosterEntry));
  const result = await renderMemberScreen(RosterScreen, params);
  await screen.findByLabelText("Name or initials");
  return result;
}

describe("RosterScreen", () => {
  it("finds a withdrawn student by initial consonants", async () => {
    await renderRoster([{ name: "김지우" }, { name: "박도윤", status: "withdrawn" }]);

    fireEvent.changeText(screen.getByLabelText("Name or initials"), "ㅂㄷㅇ");

    expect(screen.getByRole("checkbox")).toHaveAccessibleName("Select 박도윤");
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
