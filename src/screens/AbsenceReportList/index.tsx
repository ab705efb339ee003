import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getUsableData } from "../../cache/getUsableData";
import { ReportDecision } from "../../components/attendance/ReportDecision";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { VirtualList } from "../../components/layout/VirtualList";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Avatar } from "../../components/ui/Avatar";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { Footnote } from "../../components/ui/Footnote";
import { ListRow } from "../../components/ui/ListRow";
import { SPACE } from "../../constants/theme";
import { useAbsenceReports } from "../../hooks/api/useAbsenceReports";
import { useStudentNames } from "../../hooks/useStudentNames";
import type { ScreenProps } from "../../types/navigation";
import { formatSessionStart } from "../../utils/attendance/text";

export function AbsenceReportListScreen({ navigation }: ScreenProps<"AbsenceReportList">) {
  const { t } = useTranslation();
  const query = useAbsenceReports();
  const { formatStudentName } = useStudentNames();
  const items = getUsableData(query)?.items.map((item) => ({
    ...item,
    id: `${item.classSession.id} ${item.rosterEntryId}`,
  }));

  return (
    <StackScreen title={t("absenceReports.list.title")}>
      <VirtualList
        items={items}
        renderItem={({ rosterEntryId, studentName, classSession, report }) => (
          <Card style={styles.card}>
            <ListRow
              leading={<Avatar name={studentName} />}
              title={`${formatStudentName(rosterEntryId, studentName)} · ${classSession.className}`}
              caption={formatSessionStart(classSession)}
              onPress={() =>
                navigation.navigate("RollCall", {
                  date: classSession.date,
                  classSessionId: classSession.id,
                })
              }
            />
            <ReportDecision
              rosterEntryId={rosterEntryId}
              classSession={classSession}
              report={report}
            />
          </Card>
        )}
        header={
          items && (
            <>
              <StaleDataBanner query={query} />
              {items.length > 0 && <Footnote>{t("absenceReports.list.note")}</Footnote>}
            </>
          )
        }
        emptyState={
          items ? (
            <EmptyState
              title={t("absenceReports.list.emptyTitle")}
              message={t("absenceReports.list.emptyMessage")}
            />
          ) : (
            <QueryFallback query={query} skeleton={<ListCardShape rowCount={4} />} />
          )
        }
        onRefresh={query.refetch}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm } });
