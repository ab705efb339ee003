import sql from "sql-template-tag";

// `item` is a row of inbox_items, and `entry` is a row of roster_entries.

/** Excludes what was addressed to the entry before its current family was linked. */
export const IS_FAMILY_ITEM = sql`
  item.roster_entry_id = entry.id AND item.created_at >= entry.family_visible_from`;

export const IS_READ_BY_FAMILY = sql`EXISTS (SELECT FROM inbox_reads WHERE inbox_item_id = item.id)`;
