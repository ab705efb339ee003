import sql from "sql-template-tag";
import { matchFamilyReadable } from "../rosterEntries/sqlFragments.ts";

// `item` is a row of inbox_items, and `entry` is a row of roster_entries.

/** The entry's items that its family may read. */
export const IS_FAMILY_ITEM = sql`
  item.roster_entry_id = entry.id AND ${matchFamilyReadable(sql`item.created_at`)}`;

export const IS_READ_BY_FAMILY = sql`EXISTS (SELECT FROM inbox_reads WHERE inbox_item_id = item.id AND is_opened)`;
