import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildInquiry } from "../../../test/factories/inquiries";
import { buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { refuseOperation, testEnvironment } from "../../../test/testEnvironment";
import { InquiryBoardScreen } from ".";

async function renderBoard() {
  const inquiry = buildInquiry();
  testEnvironment.api.inquiries.receivedInquiries.push(inquiry);
  await renderMemberScreen(InquiryBoardScreen);
  return inquiry;
}

describe("InquiryBoardScreen", () => {
  it("opens the dialer with the sender's number", async () => {
    const inquiry = await renderBoard();

    await pressButton("Call Harin");

    await waitFor(() =>
      expect(testEnvironment.services.systemApps.openDialer).toHaveBeenCalledWith(inquiry.phone),
    );
  });

  it("loads a stage's older inquiries", async () => {
    testEnvironment.api.handlers.getInquiryBoard = ({ query }) => ({
      items: [buildInquiry({ name: query.cursor ? "Older sender" : "Newer sender" })],
      remainingCounts: { new: query.cursor ? 0 : 1, contacted: 0, enrolled: 0 },
      nextCursor: query.cursor ? null : "secondPage",
    });
    await renderBoard();

    await pressButton("Show more");

    expect(await screen.findByText("Older sender")).toBeOnTheScreen();
  });

  it("undoes a move", async () => {
    const inquiry = await renderBoard();
    await pressButton("Move Harin to Contacted");
    await waitFor(() => expect(inquiry.stage).toBe("contacted"));

    await pressButton("Undo");

    await waitFor(() => expect(inquiry.stage).toBe("new"));
  });

  it("opens the student form with an enrolled inquiry's grade", async () => {
    const inquiry = buildInquiry({ stage: "enrolled", childGrade: "high2" });
    testEnvironment.api.inquiries.receivedInquiries.push(inquiry);
    const { navigationActions } = await renderMemberScreen(InquiryBoardScreen);

    // The mocked ScrollView does not scroll, so the Enrolled page stays hidden.
    fireEvent.press(await screen.findByText("Add student", { includeHiddenElements: true }));

    expect(navigationActions).toMatchObject([
      { payload: { name: "RosterEntryForm", params: { initialValues: { grade: "high2" } } } },
    ]);
  });

  it("opens the student of an inquiry that is already on the roster", async () => {
    const inquiry = buildInquiry({ stage: "enrolled" });
    testEnvironment.api.inquiries.receivedInquiries.push(inquiry);
    testEnvironment.api.roster.entries.push(buildRosterEntry({ id: inquiry.reservedEntryId }));
    const { navigationActions } = await renderMemberScreen(InquiryBoardScreen);

    fireEvent.press(await screen.findByText("View student", { includeHiddenElements: true }));

    expect(navigationActions).toMatchObject([{ payload: { name: "RosterEntry" } }]);
  });

  it("saves a typed note when the inquiry is archived", async () => {
    const inquiry = await renderBoard();
    await pressButton("Note and archive: Harin");
    fireEvent.changeText(await screen.findByLabelText("Private note"), "Call in March");

    await pressButton("Archive");

    await waitFor(() => expect(inquiry).toMatchObject({ note: "Call in March", isArchived: true }));
  });

  it("reports a move that the server rejected", async () => {
    await renderBoard();
    refuseOperation("updateInquiry", 404, "notFound");

    await pressButton("Move Harin to Contacted");

    expect(await screen.findByText("Not saved: Harin")).toBeOnTheScreen();
  });
});
