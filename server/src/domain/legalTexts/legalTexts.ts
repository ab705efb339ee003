import { en } from "./en.ts";
import { ko } from "./ko.ts";

/**
 * The source of the public pages, the consent mail and the app's texts. After a change, raise
 * TERMS_VERSION, rewrite `changes`, and run `npm run generate:api`, which writes the app's copy.
 */
export const LEGAL_TEXTS = { ko, en };

/** Replaces each `{{name}}` in `text`, as i18next does in the app. */
export function fillPlaceholders(text: string, values: Record<string, string>): string {
  return text.replaceAll(
    /\{\{(\w+)\}\}/g,
    (placeholder, name: string) => values[name] ?? placeholder,
  );
}
