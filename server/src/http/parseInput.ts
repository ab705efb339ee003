import type { z } from "zod";
import type { Language, LocalizedText } from "../domain/enums.ts";
import { ApiError } from "../errors/ApiError.ts";

const MAX_REPORTED_ISSUE_COUNT = 20;

function describeIssue(issue: z.core.$ZodIssue): LocalizedText {
  if (issue.code === "too_big" && issue.origin === "string") {
    const limit = String(issue.maximum);
    return { ko: `${limit}자까지 쓸 수 있어요.`, en: `Use at most ${limit} characters.` };
  }
  if (issue.code === "too_big") {
    const limit = issue.maximum.toLocaleString("en-US");
    return { ko: `최대 ${limit}까지 입력할 수 있어요.`, en: `The maximum is ${limit}.` };
  }
  return { ko: "이 항목을 확인해 주세요.", en: "Please check this field." };
}

/** Parses one part of a request, or throws `invalidInput` with a message for each field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  language: Language,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const detail = issues.map((issue) => `${issue.path.join(".") || "input"}: ${issue.message}`);
  const fields = Object.fromEntries(
    issues.map((issue) => [issue.path.join("."), describeIssue(issue)[language]]),
  );
  throw new ApiError("invalidInput", detail.join("; "), { fields });
}
