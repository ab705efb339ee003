import type { Language, LocalizedText } from "../../../../domain/enums.ts";
import { createTextSchema } from "../../../../domain/fields.ts";
import { SUBJECT_NAMES } from "../../../../domain/subjectNames.ts";
import {
  createChatCompletionClient,
  type ChatMessage,
  type LanguageModelSettings,
} from "../../../../integrations/languageModel/chatCompletionClient.ts";
import type { ReportFigures } from "../schemas.ts";
import { findUnsupportedNumbers } from "./findUnsupportedNumbers.ts";
import { hasFalseAttendanceClaim } from "./hasFalseAttendanceClaim.ts";

export interface ReportGenerator {
  /** Resolves to paragraphs that describe `figures`. Rejects when it has no acceptable text. */
  writeSummary: (figures: ReportFigures, language: Language) => Promise<string>;
}

const summarySchema = createTextSchema(2000);

const WRITING_STYLES: LocalizedText = { ko: "polite Korean (해요체)", en: "plain, warm English" };

function createInboxItems(
  { attendance, subjects }: ReportFigures,
  language: Language,
): ChatMessage[] {
  const instructions = [
    "You write the middle of a monthly learning report from an academy to a student's parents.",
    `Write two or three short paragraphs in ${WRITING_STYLES[language]}, from the JSON figures only.`,
    "extraVisitCount counts visits outside class.",
    "The rate leaves out excusedCount and unrecordedCount. Mention each that is above 0.",
    "Claim full attendance only if absentCount, excusedCount and unrecordedCount are all 0.",
    "change is the difference in points from the previous month's average. Null means unknown.",
    "Write every number in digits, exactly as given. Use no other number, date or maximum score.",
    "Do not invent facts. If subjects is empty, do not mention tests or scores.",
    "Write no name, greeting, closing, heading, list or Markdown.",
  ];
  const namedSubjects = subjects.map((figures) => ({
    ...figures,
    subject: SUBJECT_NAMES[figures.subject][language],
  }));
  return [
    { role: "system", content: instructions.join("\n") },
    { role: "user", content: JSON.stringify({ attendance, subjects: namedSubjects }) },
  ];
}

/** Returns null when `settings` name no model. Drafts then keep the built-in text. */
export function createReportGenerator(settings: LanguageModelSettings): ReportGenerator | null {
  const client = createChatCompletionClient(settings);
  if (!client) return null;
  return {
    async writeSummary(figures, language) {
      const summary = summarySchema.parse(
        await client.requestCompletion(createInboxItems(figures, language)),
      );
      const unsupportedNumbers = findUnsupportedNumbers(summary, figures);
      if (unsupportedNumbers.length > 0) {
        throw new Error(
          `summary has numbers that are not in figures: ${unsupportedNumbers.join(", ")}`,
        );
      }
      if (hasFalseAttendanceClaim(summary, figures.attendance)) {
        throw new Error("summary claims full attendance, which figures.attendance contradicts");
      }
      return summary;
    },
  };
}
