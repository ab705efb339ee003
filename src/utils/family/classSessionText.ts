import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import { t } from "i18next";
import type { Child } from "../../types/household";
import { groupItems } from "../collections";
import { formatDate, formatTimeOfDay } from "../dates";
import { formatDuration } from "../durations";
import { joinParts } from "../joinParts";
import type { FamilyClassSession, Overlap } from "./classSessions";

const ACADEMY_TYPE_PATTERN = /(.)(학원|교습소)/;
const SUBJECT_WORD_PATTERN = /(\S)(논술|영어|수학|과학|코딩|미술|음악|피아노|태권도|발레)/;

/** Shortens an academy's name for a narrow block, with a line break opportunity before its subject. */
export function formatBlockTitle(label: string): string {
  return label.replace(ACADEMY_TYPE_PATTERN, "$1").replace(SUBJECT_WORD_PATTERN, "$1 $2");
}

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
    const weekdays = pairOverlaps
      .map(({ first }) => first.date)
      .sort((a, b) => getISODay(parseISO(a)) - getISODay(parseISO(b)))
      .map((date) => formatDate(date, "weekday"));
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
