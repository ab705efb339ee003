import type { LocalizedText } from "../domain/enums.ts";
import { commonErrors } from "./definitions/common.ts";

/** Every error code of the API, with its HTTP status and its message in each language. */
export const errorCatalog = {
  ...commonErrors,
} satisfies Record<string, LocalizedText & { status: number }>;

export type ErrorCode = keyof typeof errorCatalog;
