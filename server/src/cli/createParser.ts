import { InvalidArgumentError } from "commander";
import type { z } from "zod";

/** Returns an argument parser. `expectation` completes the sentence "Expected …". */
export function createParser<Value>(schema: z.ZodType<Value>, expectation: string) {
  return (text: string): Value => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expectation}.`);
    return result.data;
  };
}
