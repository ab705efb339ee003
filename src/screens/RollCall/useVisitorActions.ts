import { useTranslation } from "react-i18next";
import { useChangeSessionVisitors } from "../../hooks/api/useAcademyCalendar";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { showSuccessToast } from "../../state/toast";
import type { RootStackParamList } from "../../types/navigation";

/** A visitor is a student of another class who attends the session as their make-up. */
export function useVisitorActions({ date, classSessionId }: RootStackParamList["RollCall"]) {
  const { t } = useTranslation();
  const { id: academyId, hasPermission } = useCurrentAcademy();
  const visitorChange = useChangeSessionVisitors();

  async function setVisiting(rosterEntryIds: string[], isVisiting: boolean) {
    await visitorChange.mutateAsync({
      path: { academyId, date, classSessionId },
      body: { rosterEntryIds, isVisiting },
    });
    showSuccessToast(t("common.saved"));
  }

  return {
    canChangeVisitors: hasPermission("manageCalendar"),
    addVisitors: (rosterEntryIds: string[]) => setVisiting(rosterEntryIds, true),
    removeVisitor: (rosterEntryId: string) => setVisiting([rosterEntryId], false),
  };
}
