import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ResponseBody } from "../../../api/types";
import { getUsableData } from "../../../cache/getUsableData";
import { QueryFallback } from "../../../components/layout/QueryFallback";
import { StaleDataBanner } from "../../../components/layout/StaleDataBanner";
import { VirtualSectionList } from "../../../components/layout/VirtualSectionList";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../../components/ui/EmptyState";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import type { Selection } from "../../../hooks/useSelection";
import { useStudentNames } from "../../../hooks/useStudentNames";
import { isSendable } from "../../../utils/reports";
import { ReportCounts } from "./ReportCounts";
import { StudentReportRow } from "./StudentReportRow";

const SKELETON = (
  <>
    <ListCardShape rowCount={1} />
    <ListCardShape rowCount={5} />
  </>
);

interface ReportSectionsProps {
  query: UseQueryResult<ResponseBody<"listReports">>;
  outdatedIds: string[];
  selection: Selection;
  header: ReactNode;
}

export function ReportSections({ query, outdatedIds, selection, header }: ReportSectionsProps) {
  const { t } = useTranslation();
  const canSend = useCurrentAcademy().hasPermission("sendReports");
  const { formatStudentName } = useStudentNames();
  const data = getUsableData(query);
  const reports = data?.items ?? [];
  const drafts = reports
    .filter(({ status }) => status === "draft")
    .sort((first, second) => Number(second.isLinked) - Number(first.isLinked));
  const sentReports = reports.filter(({ status }) => status === "sent");
  const sendableIds = reports.filter(isSendable).map(({ id }) => id);
  const selectAllAction = {
    label: t(selection.areAllSelected(sendableIds) ? "reports.deselectAll" : "reports.selectAll"),
    onPress: () => selection.toggleIds(sendableIds),
  };

  return (
    <VirtualSectionList
      sections={[
        {
          id: "draft",
          title: t("reports.draftSection"),
          action: canSend && sendableIds.length > 0 ? selectAllAction : undefined,
          items: drafts,
        },
        { id: "sent", title: t("reports.sentSection"), items: sentReports },
      ]}
      renderItem={(report) => (
        <StudentReportRow
          report={report}
          displayName={formatStudentName(report.rosterEntryId, report.studentName)}
          canSend={canSend}
          isOutdated={outdatedIds.includes(report.id)}
          isChecked={selection.selectedIds.has(report.id)}
          onToggle={selection.toggleIds}
        />
      )}
      header={
        <>
          {header}
          {data && <StaleDataBanner query={query} />}
          {reports.length > 0 && <ReportCounts reports={reports} />}
        </>
      }
      emptyState={
        data ? (
          <EmptyState title={t("reports.emptyTitle")} message={t("reports.emptyMessage")} />
        ) : (
          <QueryFallback query={query} skeleton={SKELETON} />
        )
      }
      onRefresh={query.refetch}
    />
  );
}
