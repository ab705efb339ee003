import { z } from "zod";
import { createTextSchema, idSchema, instantSchema } from "../../../domain/fields.ts";
import { createPageSchema } from "../../../http/pagination.ts";

export const ratingSchema = z.int().min(1).max(5);

export const postParamsSchema = z.object({ postId: idSchema });

/** A run of blank lines would push every other post off the screen. */
function collapseBlankLines(text: string): string {
  return text.replaceAll(/\n\s*\n/g, "\n\n");
}

export const postBodySchema = z.object({
  text: createTextSchema(1000).overwrite(collapseBlankLines),
});

export const createdPostSchema = z.object({ id: idSchema });

const postSchema = z
  .object({
    id: idSchema,
    kind: z.enum(["review", "question", "reply"]),
    authorName: z.string().nullable().describe("Null after the author deleted their account."),
    isOwn: z.boolean(),
    isByOwner: z.boolean().describe("A reply by the academy's verified owner."),
    hasChildOnRoster: z.boolean().describe("Always false for a question or a reply."),
    rating: ratingSchema.nullable(),
    text: z.string(),
    createdAt: instantSchema,
    isEdited: z.boolean(),
  })
  .meta({ id: "Post" });
export type Post = z.output<typeof postSchema>;

const canReplySchema = z.boolean().describe("For a guest: whether a parent could.");

export const threadPreviewSchema = postSchema
  .extend({
    canReply: canReplySchema,
    replyCount: z.int(),
    topReply: postSchema.nullable().describe("The owner's first reply, or else the first reply."),
  })
  .meta({ id: "ThreadPreview" });
export type ThreadPreviewRow = Omit<z.output<typeof threadPreviewSchema>, "canReply">;

export const threadPageSchema = createPageSchema(postSchema)
  .extend({
    post: postSchema,
    academy: z.object({ id: idSchema, name: z.string() }),
    canReply: canReplySchema,
  })
  .meta({ id: "ThreadPage" });
export type ThreadPage = z.output<typeof threadPageSchema>;
