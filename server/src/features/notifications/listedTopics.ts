import { hasPermission, type AcademyPermission } from "../../domain/academyRoles.ts";
import type { Session } from "../identity/sessions/queries.ts";
import { TOPIC_ROLES, type NotificationTopic } from "./kinds.ts";

const PERMISSIONS_BY_TOPIC: Partial<Record<NotificationTopic, AcademyPermission>> = {
  inquiry: "manageInquiries",
  question: "answerPosts",
  review: "answerPosts",
};

/** The settings list each topic that the user's links can notify, in either mode. */
export function isTopicListed(
  topic: NotificationTopic,
  session: Pick<Session, "role" | "childIds" | "memberships">,
): boolean {
  const roles = TOPIC_ROLES[topic];
  if (session.childIds.length > 0 && roles.includes("parent")) return true;
  if (session.memberships.length > 0 && roles.includes("director")) {
    const permission = PERMISSIONS_BY_TOPIC[topic];
    return !permission || session.memberships.some(({ role }) => hasPermission(role, permission));
  }
  return roles.includes(session.role);
}
