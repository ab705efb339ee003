import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { createPage, getCreationSortKey, type PageQuery } from "../../../http/pagination.ts";
import { refreshPostCounts } from "../../academy/postCounts/queries.ts";
import type { Session } from "../../identity/sessions/queries.ts";
import { notifyOfThread } from "../posts/notifications.ts";
import { canReplyTo, reportIfDoubtful, validatePost } from "../posts/postingRules.ts";
import { insertPost } from "../posts/queries.ts";
import { findQuestionPage } from "./queries.ts";
import type { QuestionPage } from "./schemas.ts";

export async function listQuestions(
  { db }: Context,
  viewer: Session | null,
  academyId: string,
  pageQuery: PageQuery,
): Promise<QuestionPage> {
  const row = await findQuestionPage(db, academyId, viewer?.userId ?? null, pageQuery);
  if (!row) throw new ApiError("notFound", `academyId ${academyId} does not exist`);

  const canReply = row.isAcademyOpen && canReplyTo(viewer, "question", academyId);
  const questions = row.questions.map((question) => ({ ...question, canReply }));
  return {
    ...createPage(questions, pageQuery.limit, getCreationSortKey),
    questionCount: row.questionCount,
  };
}

export async function createQuestion(
  context: Context,
  author: Session,
  academyId: string,
  text: string,
) {
  const { db, clock } = context;
  const authorId = author.userId;
  const academy = await validatePost(context, author, academyId, text);
  const question = await insertPost(
    db,
    { academyId, kind: "question", authorId, text },
    clock.now(),
  );
  await reportIfDoubtful(context, question.id, text);
  await notifyOfThread(context, "question", { academy, threadId: question.id, authorId });
  await refreshPostCounts(db, [academyId]);
  return question;
}
