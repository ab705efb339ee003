import { useTranslation } from "react-i18next";
import { OverlapBanners } from "../../../components/family/OverlapBanners";
import { useOpenClassSession } from "../../../components/family/useOpenClassSession";
import { Card } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/EmptyState";
import { StatisticRow } from "../../../components/ui/StatisticRow";
import type { GridBlock } from "../../../components/weekGrid/types";
import { WeekGrid } from "../../../components/weekGrid/WeekGrid";
import { SUBJECT_TILES } from "../../../constants/domain";
import { useToday } from "../../../hooks/time/useToday";
import type { Child } from "../../../types/household";
import { sumBy } from "../../../utils/collections";
import { formatDate, formatTimeOfDay } from "../../../utils/dates";
import { MINUTES_PER_HOUR } from "../../../utils/directory/courses";
import {
  countMinutes,
  excludeCancelled,
  findOverlaps,
  getWeekday,
  type FamilyClassSession,
} from "../../../utils/family/classSessions";
import {
  describeClassSession,
  formatBlockTitle,
  formatSessionStatus,
  getSiblingName,
} from "../../../utils/family/classSessionText";
import { getAcademyKey } from "../../../utils/family/householdTotals";
import { joinParts } from "../../../utils/joinParts";

const SCHOOL_DAY_COUNT = 5;

interface WeekContentProps {
  /** Monday to Sunday. */
  dates: string[];
  classSessions: FamilyClassSession[];
  shownChildren: Child[];
}

export function WeekContent({ dates, classSessions, shownChildren }: WeekContentProps) {
  const { t } = useTranslation();
  const today = useToday();
  const openClassSession = useOpenClassSession();
  if (classSessions.length === 0) {
    return (
      <EmptyState title={t("planner.week.emptyTitle")} message={t("planner.week.emptyMessage")} />
    );
  }

  const overlaps = findOverlaps(classSessions);
  const days = dates
    .filter(
      (date, index) =>
        index < SCHOOL_DAY_COUNT || classSessions.some((other) => other.date === date),
    )
    .map((date) => ({
      weekday: getWeekday(date),
      label: formatDate(date, "weekdayDay"),
      isToday: date === today,
    }));

  function createBlock(classSession: FamilyClassSession): GridBlock {
    const { date, start, end, label, subject, childId, escortNote, status } = classSession;
    const isFlagged = overlaps.some(
      ({ first, second }) => first === classSession || second === classSession,
    );
    return {
      weekday: getWeekday(date),
      start,
      end,
      title: formatBlockTitle(label),
      caption:
        formatSessionStatus(classSession) ??
        getSiblingName(shownChildren, childId) ??
        escortNote ??
        undefined,
      description: joinParts([
        describeClassSession(classSession, shownChildren),
        isFlagged && t("planner.week.overlapping"),
      ]),
      tone: SUBJECT_TILES[subject].tone,
      isFlagged,
      isCancelled: status === "cancelled",
      onPress: () => openClassSession(classSession),
    };
  }

  return (
    <>
      <OverlapBanners overlaps={overlaps} shownChildren={shownChildren} />
      <WeekGrid days={days} blocks={classSessions.map(createBlock)} />
      <WeekStatistics classSessions={excludeCancelled(classSessions)} />
    </>
  );
}

function WeekStatistics({ classSessions }: { classSessions: FamilyClassSession[] }) {
  const { t } = useTranslation();
  const hours = Number((sumBy(classSessions, countMinutes) / MINUTES_PER_HOUR).toFixed(1));
  const academyCount = new Set(classSessions.map(getAcademyKey)).size;
  const latestEnd = classSessions
    .map(({ end }) => end)
    .sort()
    .at(-1);
  if (!latestEnd) return null;

  return (
    <Card>
      <StatisticRow
        statistics={[
          { label: t("planner.week.totalTime"), value: t("planner.week.hours", { hours }) },
          {
            label: t("planner.week.academies"),
            value: t("planner.week.academyCount", { number: academyCount }),
          },
          { label: t("planner.week.latestEnd"), value: formatTimeOfDay(latestEnd, "clockTime") },
        ]}
      />
    </Card>
  );
}
