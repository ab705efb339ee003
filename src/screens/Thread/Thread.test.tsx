import { screen } from "@testing-library/react-native";
import { OWNED_ACADEMY } from "../../../dev/fakeApi/routes/director";
import { buildPost } from "../../../test/factories/community";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { refuseOperation, signInAs, testEnvironment } from "../../../test/testEnvironment";
import type { Post } from "../../types/community";
import { ThreadScreen } from ".";

const REPLY_TEXT = "Yes, on Saturdays.";

async function sendReply() {
  await renderScreen(ThreadScreen, { postId: "post" });
  await fillField("Your reply", REPLY_TEXT);
  await pressButton("Send");
}

beforeEach(() => {
  signInAs("parent");
  const replies: Post[] = [];
  const { handlers } = testEnvironment.api;
  handlers.getThread = () => ({
    post: buildPost(),
    academy: OWNED_ACADEMY,
    canReply: true,
    items: replies,
    nextCursor: null,
  });
  handlers.createReply = ({ body }) => {
    replies.push(buildPost({ id: "reply", kind: "reply", text: body.text }));
    return { id: "reply" };
  };
});

it("moves a sent reply from the input to the list", async () => {
  await sendReply();

  expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(REPLY_TEXT)).toBeNull();
});

it("keeps the draft when the request fails", async () => {
  refuseOperation("createReply", 429, "rateLimited", "Too many requests.");

  await sendReply();

  expect(await screen.findByText("Too many requests.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(REPLY_TEXT)).toBeOnTheScreen();
});

it("shows the unavailable state for notFound", async () => {
  refuseOperation("getThread", 404, "notFound");

  await renderScreen(ThreadScreen, { postId: "post" });

  expect(await screen.findByText("This post isn't available")).toBeOnTheScreen();
});

it("completes the deletion of a post that the server has already deleted", async () => {
  const thread = { academy: OWNED_ACADEMY, canReply: true, items: [], nextCursor: null };
  testEnvironment.api.handlers.getThread = () => ({ ...thread, post: buildPost({ isOwn: true }) });
  refuseOperation("deletePost", 404, "notFound");
  await renderScreen(ThreadScreen, { postId: "post" });

  await pressButton("Options for the post by Harin");
  await pressButton("Delete post");
  await pressButton("Delete");

  expect(await screen.findByText("Your post was deleted.")).toBeOnTheScreen();
});
