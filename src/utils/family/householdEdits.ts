import type { QueuedEdit } from "../../state/queuedEdits";
import type { Child, Enrollment, Household } from "../../types/household";
import {
  applyEnrollmentEdit,
  createLocalEnrollment,
  ENROLLMENT_OPERATION_IDS,
} from "./enrollmentEdits";

export const HOUSEHOLD_OPERATION_IDS = [
  "createChild",
  "updateChild",
  "deleteChild",
  "createEnrollment",
  "deleteEnrollment",
  ...ENROLLMENT_OPERATION_IDS,
] as const;

export type HouseholdEdit = QueuedEdit<(typeof HOUSEHOLD_OPERATION_IDS)[number]>;
type ChildEdit = Exclude<HouseholdEdit, QueuedEdit<"createChild" | "deleteChild">>;

/** Returns `household` as it will be once the server has applied `edits`. */
export function applyHouseholdEdits(household: Household, edits: HouseholdEdit[]): Household {
  return edits.reduce(
    (result, edit) =>
      markEdited({ ...result, children: editChildren(result.children, edit) }, edit),
    household,
  );
}

function markEdited<Item extends object>(item: Item, edit: HouseholdEdit): Item {
  return edit.status === "pending" ? { ...item, hasPendingEdit: true } : item;
}

function editChildren(children: Child[], edit: HouseholdEdit): Child[] {
  if (edit.operationId === "createChild") {
    const isLocalOnly = edit.status === "pending";
    const child = {
      ...edit.input.body,
      isLocalOnly,
      isPrimaryGuardian: true,
      needsGradeConfirmation: false,
      enrollments: [],
    };
    return appendIfMissing(children, markEdited(child, edit));
  }

  const { childId } = edit.input.path;
  if (edit.operationId === "deleteChild") return children.filter(({ id }) => id !== childId);
  return children.map((child) =>
    child.id === childId ? markEdited(editChild(child, edit), edit) : child,
  );
}

function editChild(child: Child, edit: ChildEdit): Child {
  if (edit.operationId === "updateChild") {
    const needsGradeConfirmation = child.needsGradeConfirmation && !edit.input.body.grade;
    const edited = { ...child, ...edit.input.body, needsGradeConfirmation };
    if (edited.grade === child.grade) return edited;
    return { ...edited, enrollments: child.enrollments.map(removeAverage) };
  }
  if (edit.operationId === "createEnrollment") {
    const enrollment = markEdited(createLocalEnrollment(child.id, edit.input.body), edit);
    return { ...child, enrollments: appendIfMissing(child.enrollments, enrollment) };
  }

  const { enrollmentId } = edit.input.path;
  if (edit.operationId === "deleteEnrollment") {
    return { ...child, enrollments: child.enrollments.filter(({ id }) => id !== enrollmentId) };
  }
  const enrollments = child.enrollments.map((enrollment) =>
    enrollment.id === enrollmentId
      ? markEdited(applyEnrollmentEdit(enrollment, edit), edit)
      : enrollment,
  );
  return { ...child, enrollments };
}

/** Only the server computes the average for another grade. */
function removeAverage(enrollment: Enrollment): Enrollment {
  return { ...enrollment, average: null };
}

/** After a lost response, the server's data already holds the item of a pending edit. */
function appendIfMissing<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id) ? items : [...items, item];
}
