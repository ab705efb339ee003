import { createAcademyWithPosts } from "./support/community";
import { expect, test } from "./support/fixtures";
import { signUp } from "./support/signIn";

test(
  "a block hides the author's review, question and reply until it is removed",
  { tag: "@acceptance-11" },
  async ({ app, page, server }) => {
    const { academy, authorTexts, otherQuestionText } = await createAcademyWithPosts(
      server,
      "Mina",
    );
    await app.launch({ user: await server.createUser("parent") });
    await app.openScreen("AcademyDetail", { academyId: academy.id });

    await page.getByRole("button", { name: "Options for the post by Mina" }).first().click();
    await page.getByRole("button", { name: "Block author" }).click();
    await app.pressButton("Block");
    await expect(page.getByText("1 review by a user you blocked is left out.")).toBeVisible();

    await app.restart();
    await app.openScreen("AcademyDetail", { academyId: academy.id });
    await expect(page.getByText("No reviews yet")).toBeVisible();
    await expect(page.getByText(otherQuestionText)).toBeVisible();
    for (const text of authorTexts) await expect(page.getByText(text)).toHaveCount(0);

    await app.openScreen("MyInfo");
    await app.pressButton("Blocked users");
    await app.pressButton("Unblock Mina");
    await expect(page.getByText("You haven't blocked anyone")).toBeVisible();

    await app.openScreen("AcademyDetail", { academyId: academy.id });
    for (const text of authorTexts) await expect(page.getByText(text)).toBeVisible();
  },
);

test("a guest's review is posted after they sign up", async ({ app, page, server, t }) => {
  const { academy } = await server.createAcademyOwner("누리수학학원");
  await app.launch();
  await app.openScreen("AcademyDetail", { academyId: academy.id });

  await app.pressButton("Write a review");
  await page.getByRole("radio", { name: "4 out of 5" }).click();
  await page.getByLabel("Your review").fill("Patient teachers.");
  await app.pressButton("Post review");
  await signUp({ app, server, t });

  await expect(page.getByText("★ 4.0 (1 review)")).toBeVisible();
  await expect(page.getByText("Patient teachers.")).toBeVisible();
});

test("the owner answers a question from its notification", async ({ app, page, server }) => {
  const { academy, director } = await server.createAcademyOwner("마루수학학원");
  await server.callApi(await server.createUser("parent"), "createQuestion", {
    path: { academyId: academy.id },
    body: { text: "Is there a shuttle?" },
  });
  await app.launch({ user: director });
  await app.openScreen("Notifications");

  await page.getByText("새 질문이 답변을 기다리고 있어요.").click();
  await page.getByLabel("Your reply").fill("Yes, on weekdays.");
  await app.pressButton("Send");

  await expect(page.getByText("Director", { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText("Yes, on weekdays.")).toBeVisible();
});

test("an author deletes their review", async ({ app, page, server }) => {
  const { academy, author } = await createAcademyWithPosts(server, "Mina");
  await app.launch({ user: author });
  await app.openScreen("AcademyDetail", { academyId: academy.id });

  await page.getByRole("button", { name: "Options for the post by Mina" }).first().click();
  await app.pressButton("Delete post");
  await app.pressButton("Delete");

  await expect(page.getByText("No reviews yet")).toBeVisible();
});

test("a guest's report is sent after they sign up", async ({ app, page, server, t }) => {
  const { academy } = await createAcademyWithPosts(server, "Mina");
  await app.launch();
  await app.openScreen("AcademyDetail", { academyId: academy.id });

  await page.getByRole("button", { name: "Options for the post by Mina" }).first().click();
  await page.getByRole("button", { name: "Report post" }).click();
  await page.getByRole("radio", { name: "Advertising or spam" }).click();
  await signUp({ app, server, t });

  await expect(page.getByText("Reported. Our team will review it.")).toBeVisible();
});
