import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getUsableData } from "../../cache/getUsableData";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape, TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { useReport } from "../../hooks/api/useReports";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useStudentNames } from "../../hooks/useStudentNames";
import type { ScreenProps } from "../../types/navigation";
import { CorrectionEditor } from "./components/CorrectionEditor";
import { DraftEditor } from "./components/DraftEditor";
import { SentReport } from "./components/SentReport";

const SKELETON = (
  <>
    <ListCardShape rowCount={3} />
    <TextCardShapes cardCount={2} />
  </>
);

export function ReportDetailScreen({ route }: ScreenProps<"ReportDetail">) {
  const { t } = useTranslation();
  const { hasPermission } = useCurrentAcademy();
  const { formatStudentName } = useStudentNames();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const query = useReport(route.params.reportId);
  const data = getUsableData(query);
  const report = data && {
    ...data,
    studentName: formatStudentName(data.rosterEntryId, data.studentName),
  };
  if (report?.status === "draft") return <DraftEditor key={report.id} report={report} />;
  if (report?.correctionDraft && isCorrecting) {
    return (
      <CorrectionEditor
        key={report.id}
        report={report}
        draft={report.correctionDraft}
        onSent={() => setIsCorrecting(false)}
      />
    );
  }

  const footer = report?.correctionDraft && hasPermission("sendReports") && (
    <Button
      variant={report.isOutdated ? "filled" : "dashed"}
      icon="create-outline"
      label={t("reports.correction.start")}
      onPress={() => setIsCorrecting(true)}
    />
  );
  return (
    <StackScreen title={t("inbox.itemTitle.report")} footer={footer}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={SKELETON}>
          {() => report && <SentReport report={report} />}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
