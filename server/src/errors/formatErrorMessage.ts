import { formatDuration, type Duration } from "date-fns";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";
import type { Language } from "../domain/enums.ts";
import type { ApiError } from "./ApiError.ts";
import { errorCatalog } from "./catalog.ts";

const LOCALES = { ko, en: enUS };

/** Rounds up, so that a retry after the stated wait is not refused. */
function getWaitDuration(seconds: number): Duration {
  if (seconds < 60) return { seconds: Math.max(seconds, 1) };
  const minutes = Math.ceil(seconds / 60);
  return { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
}

/** Returns the catalog's message for the user, with the values of {wait} and {limit}. */
export function formatErrorMessage({ code, options }: ApiError, language: Language): string {
  const duration = getWaitDuration(options.retryAfterSeconds ?? 0);
  const wait = formatDuration(duration, { locale: LOCALES[language] });
  const limit = (options.limit ?? 0).toLocaleString(language);
  return errorCatalog[code][language].replace("{wait}", wait).replace("{limit}", limit);
}
