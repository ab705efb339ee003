import { t } from "i18next";
import type { Schemas } from "../api/types";

/** An instructor's classes, or what another role may do. */
export function describeMemberAccess({
  role,
  classes,
}: Pick<Schemas["Member"], "role" | "classes">): string {
  if (role !== "instructor") return t(`members.access.${role}`);
  return classes.map(({ name }) => name).join(", ") || t("members.noClasses");
}
