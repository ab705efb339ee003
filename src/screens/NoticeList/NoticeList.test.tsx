import { screen } from "@testing-library/react-native";
import { NOTICE } from "../../../test/factories/inbox";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { NoticeListScreen } from ".";

function renderNotices(items: Schemas["NoticeSummary"][]) {
  testEnvironment.api.handlers.listNotices = () => ({ items, nextCursor: null });
  return renderMemberScreen(NoticeListScreen);
}

it("opens the pressed notice", async () => {
  const { navigationActions } = await renderNotices([
    { ...NOTICE, readCount: 1, recipientCount: 2 },
  ]);

  await pressButton(new RegExp(NOTICE.title));

  expect(navigationActions).toMatchObject([
    { payload: { name: "NoticeDetail", params: { noticeId: NOTICE.id } } },
  ]);
});

it("opens the composer from the empty state", async () => {
  const { navigationActions } = await renderNotices([]);
  await screen.findByText("No notices sent yet");

  await pressButton("Write a notice");

  expect(navigationActions).toMatchObject([{ payload: { name: "NoticeComposer" } }]);
});
