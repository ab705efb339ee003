import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getUsableData } from "../../cache/getUsableData";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useReportAbsence, useUpcomingClassSessions } from "../../hooks/api/useAbsenceReports";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { showSuccessToast } from "../../state/toast";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import type { ScreenProps } from "../../types/navigation";
import { AbsenceFields, type AbsenceValues } from "./components/AbsenceFields";
import { SessionPicker } from "./components/SessionPicker";

export function AbsenceReportScreen({ route, navigation }: ScreenProps<"AbsenceReport">) {
  const { t } = useTranslation();
  const query = useUpcomingClassSessions();
  const reportAbsence = useReportAbsence();
  const isOnline = useIsOnline();
  const form = useForm<AbsenceValues>({
    defaultValues: { kind: "absent", reason: null, note: "" },
  });
  const allowLeaving = useDiscardGuard(form.formState.dirtyFields.note === true);

  const classSessions = getUsableData(query)?.items ?? [];
  const { childId, classSessionId } = route.params ?? {};
  const selectedSession = classSessionId
    ? classSessions.find((other) => other.id === classSessionId && other.childId === childId)
    : classSessions[0];

  // A refetch can put another child or day first, so the default is fixed once it is shown.
  useEffect(() => {
    if (classSessionId || !selectedSession) return;
    navigation.setParams({ childId: selectedSession.childId, classSessionId: selectedSession.id });
  }, [classSessionId, selectedSession, navigation]);

  async function submitReport({ reason, ...values }: AbsenceValues) {
    if (!selectedSession || !reason) return;
    const path = {
      childId: selectedSession.childId,
      date: selectedSession.date,
      classSessionId: selectedSession.id,
    };
    await reportAbsence.mutateAsync({ path, body: { ...values, reason } });
    showSuccessToast(t("absenceReports.form.sent"));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen
      title={t("absenceReports.form.title")}
      footer={
        selectedSession && (
          <Button
            label={t("absenceReports.form.send")}
            disabled={!isOnline}
            onPress={form.handleSubmit(submitReport)}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<ListCardShape rowCount={4} />}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                title={t("absenceReports.form.emptyTitle")}
                message={t("absenceReports.form.emptyMessage")}
              />
            ) : (
              <>
                <SessionPicker
                  classSessions={items}
                  selectedSession={selectedSession}
                  onChange={(next) =>
                    navigation.setParams({ childId: next.childId, classSessionId: next.id })
                  }
                />
                <AbsenceFields control={form.control} />
              </>
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
