import { randomUUID } from "node:crypto";
import { refreshPostCounts } from "../../src/features/academy/postCounts/queries.ts";
import type { Post } from "../../src/features/community/posts/schemas.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";
import { createUser } from "./users.ts";

export interface PostFields {
  id: string;
  academyId: string;
  kind: Post["kind"];
  authorId: string | null;
  text: string;
  createdAt: Date;
  rating?: number;
  parentPostId?: string;
  accountId?: string;
}

type Overrides = Partial<PostFields>;

/** Without `authorId`, a new parent is the author. */
async function createPost(
  context: FactoryContext,
  fields: Overrides & Pick<PostFields, "academyId" | "kind" | "text">,
) {
  const authorId = fields.authorId ?? (await createUser(context)).id;
  const post = { id: randomUUID(), createdAt: context.clock.now(), ...fields, authorId };
  await insertRow(context.db, "posts", post);
  await refreshPostCounts(context.db, [post.academyId]);
  return post;
}

export function createReview(context: FactoryContext, academyId: string, overrides?: Overrides) {
  const text = "꼼꼼하게 봐 주세요.";
  return createPost(context, { academyId, kind: "review", rating: 5, text, ...overrides });
}

export function createQuestion(context: FactoryContext, academyId: string, overrides?: Overrides) {
  return createPost(context, { academyId, kind: "question", text: "셔틀이 있나요?", ...overrides });
}

export function createReply(
  context: FactoryContext,
  { id: parentPostId, academyId }: Pick<PostFields, "id" | "academyId">,
  overrides?: Overrides,
) {
  const text = "네, 있어요.";
  return createPost(context, { academyId, kind: "reply", parentPostId, text, ...overrides });
}

export async function createBlock(context: FactoryContext, blockerId: string, blockedId: string) {
  const block = { id: randomUUID(), blockerId, blockedId, createdAt: context.clock.now() };
  await insertRow(context.db, "blocks", block);
  return block;
}
