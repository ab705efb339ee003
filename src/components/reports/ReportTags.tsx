import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Tag } from "../ui/Tag";

interface ReportTagsProps {
  report: Schemas["ReportSummary"];
  isOutdated?: boolean;
}

export function ReportTags({ report, isOutdated }: ReportTagsProps) {
  const { t } = useTranslation();
  if (report.status === "sent") {
    return report.isRead ? (
      <Tag tone="success" icon="checkmark-done" label={t("reports.status.read")} />
    ) : (
      <Tag tone="primary" icon="checkmark" label={t("reports.status.sent")} />
    );
  }
  return (
    <>
      <Tag
        tone="warning"
        label={t(report.isEdited ? "reports.status.edited" : "reports.status.draft")}
      />
      {isOutdated && <Tag tone="danger" label={t("reports.status.outdated")} />}
      {report.isModelPending && (
        <Tag tone="secondary" icon="sparkles" label={t("reports.status.modelPending")} />
      )}
      {report.isAiDraft && <Tag tone="secondary" icon="sparkles" label={t("reports.status.ai")} />}
      {!report.isLinked && <Tag label={t("roster.filter.unlinked")} />}
    </>
  );
}
