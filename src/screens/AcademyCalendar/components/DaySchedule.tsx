import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { PresenceTag } from "../../../components/attendance/PresenceTag";
import { SessionKindTag } from "../../../components/attendance/SessionKindTag";
import { PRESENCE_TILES } from "../../../components/attendance/presenceTiles";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import { formatClassName, formatClassTime } from "../../../utils/attendance/text";
import { formatDate } from "../../../utils/dates";
import { joinParts } from "../../../utils/joinParts";
import { ClosureRows } from "./ClosureRows";
import { SessionSheet } from "./SessionSheet";

interface DayScheduleProps {
  calendar: Schemas["AcademyCalendar"];
  date: string;
  canEdit: boolean;
}

export function DaySchedule({ calendar, date, canEdit }: DayScheduleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionSheet = useRecordSheet<Schemas["ClassSession"]>();
  const day = calendar.days.find((other) => other.date === date);
  const classSessions = calendar.classSessions.filter((other) => other.date === date);

  function openRollCall({ id }: Schemas["ClassSession"]) {
    sessionSheet.close();
    navigation.navigate("RollCall", { date, classSessionId: id });
  }

  const openSession = canEdit ? sessionSheet.open : openRollCall;
  return (
    <Section title={formatDate(date, "monthDayWeekday")}>
      <Card variant="list">
        {day && <ClosureRows days={calendar.days} day={day} canEdit={canEdit} />}
        {classSessions.map((classSession) => {
          const { id, state, note } = classSession;
          return (
            <ListRow
              key={id}
              leading={
                <IconTile icon="school" tone={state === "scheduled" ? "primary" : "neutral"} />
              }
              title={formatClassName(classSession)}
              caption={joinParts([formatClassTime(classSession), state !== "closed" && note])}
              tags={
                <>
                  <SessionKindTag classSession={classSession} />
                  {state !== "scheduled" && <PresenceTag presence={state} />}
                </>
              }
              onPress={() => openSession(classSession)}
            />
          );
        })}
        {classSessions.length === 0 && (
          <ListRow
            leading={<IconTile {...PRESENCE_TILES.noClass} />}
            title={t("attendance.presence.noClass")}
          />
        )}
      </Card>
      {sessionSheet.record && (
        <SessionSheet
          key={sessionSheet.key}
          classSession={sessionSheet.record}
          onRollCallPress={openRollCall}
          {...sessionSheet.props}
        />
      )}
    </Section>
  );
}
