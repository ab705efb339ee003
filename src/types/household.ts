import type { RequestBody, Schemas } from "../api/types";

/** The records below are the server's, with the queued edits applied. */
interface EditableRecord {
  /** True while an edit of this record, or of one inside it, has not reached the server. */
  hasPendingEdit?: boolean;
}

export type Enrollment = Schemas["Enrollment"] & EditableRecord;

export interface Child extends Omit<Schemas["HouseholdChild"], "enrollments">, EditableRecord {
  enrollments: Enrollment[];
  /** True until the server has stored the child, and can serve requests about them. */
  isLocalOnly?: boolean;
}

export interface Household extends Omit<Schemas["Household"], "children">, EditableRecord {
  children: Child[];
}

/** A fee item in a form. `amountKRW` is the value of a MoneyField. */
export interface FeeItemValues extends Omit<Schemas["FeeItem"], "amountKRW"> {
  amountKRW: number | null;
  recurrence: "monthly" | "oneTime";
}

/** The values with which the enrollment form opens. */
export interface EnrollmentDraft extends Partial<
  Omit<RequestBody<"createEnrollment">, "items" | "oneTimeCosts">
> {
  items?: FeeItemValues[];
}
