import { screen } from "@testing-library/react-native";
import { NOTICE } from "../../../test/factories/inbox";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
import { NoticeDetailScreen } from ".";

async function renderNotice({ isShared = false } = {}) {
  const recipients = [
    { rosterEntryId: "jiwoo", name: "김지우", isLinked: true, isRead: true },
    { rosterEntryId: "harin", name: "이하린", isLinked: true, isRead: false },
  ];
  testEnvironment.api.handlers.getNotice = () => ({ ...NOTICE, recipients, isShared });
  await renderMemberScreen(NoticeDetailScreen, { noticeId: NOTICE.id });
  await screen.findByText(NOTICE.body);
}

it("counts the recipients who have read the notice", async () => {
  await renderNotice();

  expect(screen.getByText("Read by 1 of 2")).toBeOnTheScreen();
});

it("deletes the notice after confirmation", async () => {
  testEnvironment.api.handlers.deleteNotice = () => undefined;
  await renderNotice();

  await pressButton("Delete notice");
  await pressButton("Delete");

  expect(listRequests("deleteNotice")).toMatchObject([{ path: { noticeId: NOTICE.id } }]);
});

it("hides deletion when isShared is true", async () => {
  await renderNotice({ isShared: true });

  expect(screen.queryByRole("button", { name: "Delete notice" })).toBeNull();
});
