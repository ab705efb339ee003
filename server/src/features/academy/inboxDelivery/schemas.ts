import { z } from "zod";

export const inboxKindSchema = z.enum(["notice", "grade", "report"]).meta({ id: "InboxKind" });
export type InboxKind = z.output<typeof inboxKindSchema>;
