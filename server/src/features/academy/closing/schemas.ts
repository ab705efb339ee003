import { z } from "zod";

export const closingPreviewSchema = z
  .object({
    studentCount: z.int().describe("Roster entries, including withdrawn ones."),
    familyCount: z.int().describe("Roster entries that are linked to a child."),
    staffCount: z.int().describe("Members other than the owner."),
    inquiryCount: z.int().describe("Inquiries that nobody has answered."),
  })
  .meta({ id: "ClosingPreview" });
export type ClosingPreview = z.output<typeof closingPreviewSchema>;
