import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { SwitchRow } from "../../../components/ui/SwitchRow";
import { useSetClosureDay } from "../../../hooks/api/useAttendanceBook";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";

export function ClosureCard({ book }: { book: Schemas["AttendanceBook"] }) {
  const { t } = useTranslation();
  const { id: academyId, hasPermission } = useCurrentAcademy();
  const path = { academyId, date: book.date };
  const setClosureDay = useSetClosureDay();
  if (!hasPermission("manageCalendar")) return null;

  return (
    <Card variant="list">
      <SwitchRow
        title={t("attendance.book.closure")}
        caption={book.isClosed ? t("attendance.book.closureCaption") : undefined}
        isOn={book.isClosed}
        onChange={(isClosed) => setClosureDay.mutateAsync({ path, body: { isClosed } })}
      />
    </Card>
  );
}
