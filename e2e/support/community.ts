import type { ServerDriver } from "./ServerDriver";

/** Creates an academy at which one parent wrote a review, a question and a reply. */
export async function createAcademyWithPosts(server: ServerDriver, authorName: string) {
  const { academy, director } = await server.createAcademyOwner("도담수학학원");
  const author = await server.createUser("parent", authorName);
  const otherParent = await server.createUser("parent", "Sora");
  const path = { academyId: academy.id };
  const texts = {
    review: "Try my tutor instead.",
    question: "Who needs a tutor?",
    reply: "My tutor visits homes.",
  };

  await server.callApi(author, "createReview", { path, body: { rating: 1, text: texts.review } });
  await server.callApi(author, "createQuestion", { path, body: { text: texts.question } });
  const otherQuestionText = "Is there a shuttle?";
  const { id: postId } = await server.callApi(otherParent, "createQuestion", {
    path,
    body: { text: otherQuestionText },
  });
  await server.callApi(author, "createReply", { path: { postId }, body: { text: texts.reply } });
  return { academy, director, author, authorTexts: Object.values(texts), otherQuestionText };
}
