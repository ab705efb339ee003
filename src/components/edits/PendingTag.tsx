import { useTranslation } from "react-i18next";
import { Tag } from "../ui/Tag";

/** Marks a record whose edit has not reached the server. */
export function PendingTag() {
  const { t } = useTranslation();
  return <Tag label={t("common.pending")} tone="warning" />;
}
