import { expect, it } from "vitest";
import { ApiError } from "./ApiError.ts";
import { formatErrorMessage } from "./formatErrorMessage.ts";

it.each([
  [42, "en", "Too many requests. Try again in 42 seconds."],
  [61, "en", "Too many requests. Try again in 2 minutes."],
  [3599, "en", "Too many requests. Try again in 1 hour."],
  [85_500, "ko", "요청이 너무 많아요. 23시간 45분 뒤에 다시 시도해 주세요."],
])("states a wait of %i s in %s", (retryAfterSeconds, language, expectedMessage) => {
  const error = new ApiError("rateLimited", "limit exceeded", { retryAfterSeconds });

  expect(formatErrorMessage(error, language)).toBe(expectedMessage);
});
