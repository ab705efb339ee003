import type { z } from "zod";

/** Returns null for any other body, such as an empty one or a gateway's HTML page. */
export function parseErrorBody<Body>(text: string, schema: z.ZodType<Body>): Body | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
