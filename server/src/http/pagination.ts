import { z } from "zod";
import { idSchema, instantSchema } from "../domain/fields.ts";
import { ApiError } from "../errors/ApiError.ts";

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional().describe("The nextCursor of the previous page."),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

/** The sort key of a list that is ordered by an instant, then by id. */
export const instantSortKeySchema = z.tuple([instantSchema, idSchema]);

export function getCreationSortKey(row: { createdAt: string; id: string }) {
  return [row.createdAt, row.id];
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from up to `limit + 1` rows; the extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: encodeCursor(getSortKey(lastItem)) };
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

/** Returns the sort key that `encodeCursor` encoded, or null for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | null {
  if (cursor === undefined) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("invalidInput", "cursor is not a nextCursor of this list");
  }
}
