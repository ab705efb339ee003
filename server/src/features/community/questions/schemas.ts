import { z } from "zod";
import { createPageSchema } from "../../../http/pagination.ts";
import { threadPreviewSchema } from "../posts/schemas.ts";

export const questionPageSchema = createPageSchema(threadPreviewSchema)
  .extend({ questionCount: z.int().describe("Excludes questions by blocked authors.") })
  .meta({ id: "QuestionPage" });
export type QuestionPage = z.output<typeof questionPageSchema>;
