import type { Schemas } from "../../src/api/types";

/** Serves as both a post and a thread preview. By default a question with no replies. */
export function buildPost(
  overrides: Partial<Schemas["ThreadPreview"]> = {},
): Schemas["ThreadPreview"] {
  return {
    id: "post",
    kind: "question",
    authorName: "Harin",
    isOwn: false,
    isByOwner: false,
    hasChildOnRoster: false,
    rating: null,
    text: "Is there a placement test?",
    createdAt: "2027-01-05T07:00:00.000Z",
    isEdited: false,
    canReply: true,
    replyCount: 0,
    topReply: null,
    ...overrides,
  };
}
