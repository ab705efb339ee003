import { useTranslation } from "react-i18next";
import { ConnectionBanner } from "../../../components/layout/ConnectionBanner";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { Skeleton } from "../../../components/skeletons/Skeleton";
import { HeroCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Button } from "../../../components/ui/Button";
import { Footnote } from "../../../components/ui/Footnote";
import { useComparisonColumns } from "../../../hooks/api/useComparisonColumns";
import { useDeviceServices } from "../../../services/DeviceServices";
import { useComparisonStore } from "../../../state/comparison";
import { createComparisonPdf } from "../../../utils/comparison/createComparisonPdf";
import { rankColumns } from "../../../utils/comparison/ranking";
import { listTableNotes } from "../../../utils/comparison/tableText";
import { AddToChildSection } from "./AddToChildSection";
import { ColumnNotice } from "./ColumnNotice";
import { ComparisonTable } from "./ComparisonTable";
import { ConflictBanner } from "./ConflictBanner";
import { YearlyCostCard } from "./YearlyCostCard";

export function ComparisonContent({ onAddAcademy }: { onAddAcademy: () => void }) {
  const { t } = useTranslation();
  const { pdf } = useDeviceServices();
  const entries = useComparisonStore((state) => state.entries);
  const { columns, unresolvedQueries, hasRefreshFailed, refetch } = useComparisonColumns(entries);
  const ranking = rankColumns(columns);
  const partialCount = columns.filter(({ cost }) => cost.isPartial).length;
  const notes = listTableNotes(columns);

  if (unresolvedQueries.some((query) => query.isPending)) {
    return (
      <ScrollContent>
        <Skeleton>
          <HeroCardShape bodyHeight={260} />
        </Skeleton>
      </ScrollContent>
    );
  }

  return (
    <ScrollContent onRefresh={refetch}>
      <ConnectionBanner
        updatedAtMs={Math.min(...columns.map((column) => column.updatedAtMs))}
        hasRefreshFailed={hasRefreshFailed}
        caption={
          unresolvedQueries.length > 0
            ? t("compare.notices.unavailable", { count: unresolvedQueries.length })
            : undefined
        }
        onRetry={refetch}
      />
      <ConflictBanner />
      {columns.map((column) => (
        <ColumnNotice key={column.entry.academyId} column={column} />
      ))}
      {columns.length > 0 && <ComparisonTable columns={columns} ranking={ranking} />}
      {notes.length > 0 && <Footnote>{notes.join("\n")}</Footnote>}
      {partialCount > 0 && <Footnote icon="create-outline">{t("compare.partialHint")}</Footnote>}
      {ranking && <YearlyCostCard ranking={ranking} partialCount={partialCount} />}
      {columns.length === 1 && (
        <Button
          variant="dashed"
          icon="add"
          label={t("compare.addAnother")}
          onPress={onAddAcademy}
        />
      )}
      {columns.length > 0 && (
        <Button
          icon="document-text-outline"
          label={t("compare.pdf.save")}
          onPress={() => pdf.share(createComparisonPdf(columns, new Date()))}
        />
      )}
      <AddToChildSection columns={columns} />
      <Footnote>{t("search.accuracyNotice")}</Footnote>
    </ScrollContent>
  );
}
