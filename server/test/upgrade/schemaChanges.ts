// What the migrations after the latest release do to the rows of a release.

const RENAMED_TABLES: Record<string, string> = { academy_owners: "academy_members" };

const ACCOUNT_COLUMN = { academy_id: "account_id" };

/** The new name of each changed column, or null when another test covers where its value went. */
const CHANGED_COLUMNS: Record<string, Record<string, string | null>> = {
  academies: { review_count: null, rating_sum: null },
  academy_owners: { ...ACCOUNT_COLUMN, verified_at: "joined_at" },
  assessments: ACCOUNT_COLUMN,
  attendance_events: ACCOUNT_COLUMN,
  classes: ACCOUNT_COLUMN,
  closure_days: ACCOUNT_COLUMN,
  enrollments: { items: null },
  fee_changes: { items: null },
  entrance_codes: ACCOUNT_COLUMN,
  grades: ACCOUNT_COLUMN,
  inquiries: ACCOUNT_COLUMN,
  invoices: { amount_krw: "billed_krw", settled_at: null },
  notices: ACCOUNT_COLUMN,
  notifications: { owned_academy_id: null, source_user_id: null },
  post_counts: { rating_counts: null },
  posts: { owned_academy_id: "account_id" },
  reports: ACCOUNT_COLUMN,
  roster_entries: {
    ...ACCOUNT_COLUMN,
    last_linked_child_id: null,
    last_linked_at: null,
    family_visible_from: null,
    next_invoice_month: null,
    status: null,
  },
  sign_in_codes: { email_hash: "scope_hash" },
  users: { display_name: null },
  verifications: { study_room: null },
};

export function getUpgradedTableName(tableName: string): string {
  return RENAMED_TABLES[tableName] ?? tableName;
}

/** Returns the columns that a release's `row` must have after the upgrade. */
export function getUpgradedRow(tableName: string, row: Record<string, unknown>) {
  const upgradedRow: Record<string, unknown> = {};
  for (const [columnName, value] of Object.entries(row)) {
    const newName = CHANGED_COLUMNS[tableName]?.[columnName];
    if (newName !== null) upgradedRow[newName ?? columnName] = value;
  }
  return upgradedRow;
}
