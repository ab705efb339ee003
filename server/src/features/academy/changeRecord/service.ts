import type { Database } from "../../../db/query.ts";
import {
  hasPermission,
  type AcademyMember,
  type AcademyPermission,
} from "../../../domain/academyRoles.ts";
import type { Language } from "../../../domain/enums.ts";
import type { Page } from "../../../http/pagination.ts";
import { DEFINITIONS } from "./descriptions/definitions.ts";
import { listAuditEventPage, type StoredAuditEvent } from "./queries.ts";
import type { Change, ChangeCategory, ChangeQuery } from "./schemas.ts";

const PERMISSIONS_BY_CATEGORY: Record<ChangeCategory, AcademyPermission> = {
  money: "manageBilling",
  students: "manageRoster",
  members: "manageMembers",
  academy: "manageAccount",
};

function listVisibleActions({ role }: AcademyMember, selectedCategory?: ChangeCategory): string[] {
  return Object.entries(DEFINITIONS)
    .filter(([, definition]) => {
      if (!definition) return false;
      const { category } = definition;
      const isSelected = selectedCategory === undefined || category === selectedCategory;
      return isSelected && hasPermission(role, PERMISSIONS_BY_CATEGORY[category]);
    })
    .map(([action]) => action);
}

function describeEvent(event: StoredAuditEvent, language: Language): Change {
  const { id, action, actorName, subjectName, details, createdAt } = event;
  const definition = DEFINITIONS[action];
  if (!definition) throw new Error(`action ${action} is not part of a change record`);
  return {
    id,
    category: definition.category,
    title: definition.createTitle(subjectName)[language],
    detail: definition.describeDetails?.(details, subjectName)[language] ?? null,
    actorName,
    createdAt,
  };
}

export async function listChanges(
  db: Database,
  viewer: AcademyMember,
  query: ChangeQuery,
  language: Language,
): Promise<Page<Change>> {
  const actions = listVisibleActions(viewer, query.category);
  const page = await listAuditEventPage(db, viewer.accountId, actions, query);
  return { ...page, items: page.items.map((event) => describeEvent(event, language)) };
}
