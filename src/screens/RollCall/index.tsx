import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RefusedEdits } from "../../components/edits/RefusedEdits";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { VirtualList } from "../../components/layout/VirtualList";
import { StudentPickerSheet } from "../../components/roster/StudentPickerSheet";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { CardSegment } from "../../components/ui/CardSegment";
import { EmptyState } from "../../components/ui/EmptyState";
import { Column } from "../../components/ui/Flex";
import { Footnote } from "../../components/ui/Footnote";
import { IconButton } from "../../components/ui/IconButton";
import { SPACE } from "../../constants/theme";
import { useRollCall } from "../../hooks/api/useRollCall";
import { useToday } from "../../hooks/time/useToday";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { useSheet } from "../../hooks/useSheet";
import { useStudentNames } from "../../hooks/useStudentNames";
import type { ScreenProps } from "../../types/navigation";
import { listRemainingStudents } from "../../utils/attendance/rollCall";
import { formatClassName } from "../../utils/attendance/text";
import { RollCallRow } from "./components/RollCallRow";
import { RollCallSheet } from "./components/RollCallSheet";
import { RollCallSummary } from "./components/RollCallSummary";
import { useMarkActions } from "./useMarkActions";
import { useVisitorActions } from "./useVisitorActions";

export function RollCallScreen({ route, navigation }: ScreenProps<"RollCall">) {
  const { t } = useTranslation();
  const { date, classSessionId } = route.params;
  const { query, classSession, instructorNames, students } = useRollCall({
    id: classSessionId,
    date,
  });
  const { markStudent, markAllPresent } = useMarkActions(route.params);
  const { formatStudentName, getNamesakeLabel } = useStudentNames();
  const studentSheet = useRecordSheet<string>();
  const visitorSheet = useSheet();
  const { canChangeVisitors, addVisitors } = useVisitorActions(route.params);
  const isFuture = date > useToday();

  const listedStudents = classSession?.state === "scheduled" ? students : [];
  const remainingStudents = listRemainingStudents(listedStudents);
  const canMarkAll = listedStudents.length > 0 && !isFuture;
  const selectedStudent = listedStudents.find(({ id }) => id === studentSheet.record);
  const openCalendar = () => navigation.navigate("AcademyCalendar", { date }, { pop: true });

  function renderEmptyState() {
    if (!classSession)
      return <QueryFallback query={query} skeleton={<ListCardShape rowCount={8} />} />;
    if (classSession.state === "scheduled") return <EmptyState title={t("rollCall.noStudents")} />;
    return (
      <EmptyState
        title={t(`rollCall.${classSession.state}`)}
        message={classSession.note || undefined}
        action={{ label: t("classCalendar.open"), onPress: openCalendar }}
      />
    );
  }

  return (
    <StackScreen
      title={classSession ? formatClassName(classSession) : t("rollCall.title")}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t("classCalendar.open")}
          onPress={openCalendar}
        />
      }
      footer={
        canMarkAll && (
          <>
            {/* Above the list, a banner that comes and goes would move the rows between two marks. */}
            <StaleDataBanner query={query} />
            <Button
              label={
                remainingStudents.length > 0
                  ? t("rollCall.markRemaining", { count: remainingStudents.length })
                  : t("rollCall.noneRemaining")
              }
              disabled={remainingStudents.length === 0}
              onPress={() => markAllPresent(remainingStudents)}
            />
          </>
        )
      }
    >
      <VirtualList
        isContiguous
        items={listedStudents}
        renderItem={(student, index) => (
          <CardSegment isFirst={index === 0} isLast={index === listedStudents.length - 1}>
            <RollCallRow
              {...student}
              displayName={formatStudentName(student.id, student.name)}
              namesakeLabel={getNamesakeLabel(student.id)}
              isFuture={isFuture}
              onMark={markStudent}
              onPress={studentSheet.open}
            />
          </CardSegment>
        )}
        header={
          classSession && (
            <Column gap="md" style={styles.header}>
              {!canMarkAll && <StaleDataBanner query={query} />}
              <RefusedEdits operationIds={["updateRollCall"]} />
              <RollCallSummary
                classSession={classSession}
                instructorNames={instructorNames}
                students={listedStudents}
              />
              {isFuture && <Footnote>{t("rollCall.futureNote")}</Footnote>}
            </Column>
          )
        }
        footer={
          canChangeVisitors && classSession?.state === "scheduled" ? (
            <Column style={styles.footer}>
              <Button
                variant="dashed"
                label={t("rollCall.visitor.add")}
                onPress={visitorSheet.open}
              />
            </Column>
          ) : null
        }
        emptyState={renderEmptyState()}
        onRefresh={query.refetch}
      />
      <StudentPickerSheet {...visitorSheet.props} selectedIds={[]} onConfirm={addVisitors} />
      {classSession && selectedStudent && (
        <RollCallSheet
          classSession={classSession}
          student={selectedStudent}
          isFuture={isFuture}
          onMark={markStudent}
          {...studentSheet.props}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
});
