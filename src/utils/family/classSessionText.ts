import { t } from "i18next";
import type { Child } from "../../types/household";
import { groupItems } from "../collections";
import { formatDate, formatTimeOfDay } from "../dates";
import { formatDuration } from "../durations";
import { joinParts } from "../joinParts";
import type { FamilyClassSession, Overlap } from "./classSessions";

/** Returns undefined for an only child, whom a row need not name. */
export function getSiblingName(children: Child[], childId: string): string | undefined {
  return children.length > 1 ? children.find(({ id }) => id === childId)?.name : undefined;
}

export function formatTimeRange({ start, end }: FamilyClassSession): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}

export function formatSessionStatus({ status }: FamilyClassSession): string | undefined {
  return status === "scheduled" ? undefined : t(`planner.status.${status}`);
}

export function describeClassSession(classSession: FamilyClassSession, children: Child[]): string {
  return joinParts([
    formatDate(classSession.date, "monthDayWeekday"),
    formatTimeRange(classSession),
    getSiblingName(children, classSession.childId),
    classSession.label,
    formatSessionStatus(classSession),
    classSession.escortNote,
  ]);
}

/** Returns one sentence for each pair of classes, with all the weekdays on which they overlap. */
export function describeOverlaps(overlaps: Overlap[], children: Child[]): string[] {
  const getPairKey = ({ first, second, minuteCount }: Overlap) =>
    [first.childId, first.label, second.label, minuteCount].join();
  const sentences = [...groupItems(overlaps, getPairKey).values()].map((pairOverlaps) => {
    const [overlap] = pairOverlaps;
    const weekdays = pairOverlaps.map(({ first }) => formatDate(first.date, "weekday"));
    const sentence = t("planner.week.overlap", {
      weekdays: weekdays.join("·"),
      first: overlap.first.label,
      second: overlap.second.label,
      duration: formatDuration(overlap.minuteCount * 60),
    });
    return joinParts([getSiblingName(children, overlap.first.childId), sentence]);
  });
  return [...new Set(sentences)];
}
