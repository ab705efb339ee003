import { screen } from "@testing-library/react-native";
import { NOTICE } from "../../../test/factories/inbox";
import { buildRosterEntry } from "../../../test/factories/roster";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, refuseOperation, testEnvironment } from "../../../test/testEnvironment";
import { NoticeComposerScreen } from ".";

async function renderComposer({ isLinked = true } = {}) {
  testEnvironment.api.roster.entries.push(buildRosterEntry({ id: "entry", isLinked }));
  await renderMemberScreen(NoticeComposerScreen, { rosterEntryIds: ["entry"] });
}

async function sendNotice() {
  await fillField("Title", NOTICE.title);
  await fillField("Message", NOTICE.body);
  await pressButton("Send");
  await pressButton("Send now");
}

it("sends the notice to the preselected students after confirmation", async () => {
  testEnvironment.api.handlers.sendNotice = () => ({ id: NOTICE.id, deliveredCount: 1 });
  await renderComposer();

  await sendNotice();

  expect(listRequests("sendNotice")).toMatchObject([
    { body: { title: NOTICE.title, body: NOTICE.body, rosterEntryIds: ["entry"] } },
  ]);
});

it("keeps the text when the request fails", async () => {
  refuseOperation("sendNotice", 404, "notFound", "The student was deleted.");
  await renderComposer();

  await sendNotice();

  expect(await screen.findByText("The student was deleted.")).toBeOnTheScreen();
  expect(await screen.findByDisplayValue(NOTICE.body)).toBeOnTheScreen();
});

it("names the recipients without a linked family", async () => {
  await renderComposer({ isLinked: false });

  expect(await screen.findByText("No linked family: 김지우")).toBeOnTheScreen();
});
