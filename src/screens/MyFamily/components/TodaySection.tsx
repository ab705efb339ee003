import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ClassSessionRow } from "../../../components/family/ClassSessionRow";
import { useOpenClassSession } from "../../../components/family/useOpenClassSession";
import { SectionFallback } from "../../../components/layout/SectionFallback";
import { ListCardShape } from "../../../components/skeletons/SkeletonShapes";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useFamilyClassSessions } from "../../../hooks/api/useFamilyPlanner";
import { useToday } from "../../../hooks/time/useToday";
import type { Household } from "../../../types/household";
import { formatDate, formatTimeOfDay, shiftDate } from "../../../utils/dates";
import { excludeCancelled } from "../../../utils/family/classSessions";
import { getSiblingName } from "../../../utils/family/classSessionText";
import { ArrivalTag } from "./ArrivalTag";

const LOOKAHEAD_DAYS = 7;

/** Today's classes of all the children. */
export function TodaySection({ household }: { household: Household }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openClassSession = useOpenClassSession();
  const today = useToday();
  const dates = Array.from({ length: LOOKAHEAD_DAYS }, (_, index) => shiftDate(today, index));
  const { query, classSessions, isIncomplete } = useFamilyClassSessions(dates);
  const todaySessions = classSessions.filter(({ date }) => date === today);
  const openWeek = () => navigation.navigate("FamilyWeek");

  function describeEmptyDay() {
    const [nextSession] = excludeCancelled(classSessions);
    if (!nextSession) {
      return { title: t("planner.today.noSchedule"), caption: t("planner.today.noTimes") };
    }
    const caption = t("planner.today.next", {
      weekday: formatDate(nextSession.date, "weekday"),
      time: formatTimeOfDay(nextSession.start),
      label: nextSession.label,
    });
    return { title: t("planner.today.noClass"), caption };
  }

  return (
    <Section
      title={t("planner.today.title")}
      action={{ label: t("planner.today.week"), onPress: openWeek }}
    >
      {!query.isFetched ? (
        <SectionFallback query={query} skeleton={<ListCardShape rowCount={2} />} />
      ) : (
        <Card variant="list">
          {todaySessions.map((classSession, index) => (
            <ClassSessionRow
              key={index}
              classSession={classSession}
              childName={getSiblingName(household.children, classSession.childId)}
              stateTag={<ArrivalTag classSession={classSession} />}
              onPress={() => openClassSession(classSession)}
            />
          ))}
          {todaySessions.length === 0 && (
            <ListRow
              leading={<IconTile icon="sunny" tone="accent" />}
              onPress={openWeek}
              {...describeEmptyDay()}
            />
          )}
        </Card>
      )}
      {isIncomplete && query.isFetched && <Footnote>{t("planner.incomplete")}</Footnote>}
    </Section>
  );
}
