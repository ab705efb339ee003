import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { buildInquiry } from "../../../test/factories/inquiries";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { InquiryArchiveScreen } from ".";

async function renderArchive() {
  const { handlers, inquiries } = testEnvironment.api;
  inquiries.receivedInquiries.push(buildInquiry({ isArchived: true }));
  handlers.listArchivedInquiries = () => ({
    items: inquiries.receivedInquiries.filter(({ isArchived }) => isArchived),
    nextCursor: null,
  });
  await renderMemberScreen(InquiryArchiveScreen);
  await screen.findByText("Restore");
}

it("removes a restored inquiry from the list", async () => {
  await renderArchive();

  await pressButton("Restore");

  expect(await screen.findByText("Nothing archived")).toBeOnTheScreen();
});

it("queues a restore while offline", async () => {
  await renderArchive();
  act(() => onlineManager.setOnline(false));

  await pressButton("Restore");

  expect(await screen.findByText("pending")).toBeOnTheScreen();
});
