import { z } from "zod";
import type { Role } from "../../domain/enums.ts";

export const notificationKindSchema = z
  .enum([
    "attendance",
    "attendanceCorrection",
    "notArrived",
    "absenceReport",
    "absenceDecision",
    "scheduleChange",
    "alarm",
    "alarmStopped",
    "locationSharingStarted",
    "locationSharingEnded",
    "locationSharingRequested",
    "tuitionChange",
    "tuitionDue",
    "inquiry",
    "verificationResult",
    "notice",
    "grade",
    "report",
    "paymentReminder",
    "familyLinkChange",
    "rosterLinkChange",
    "ownLinkChange",
    "membershipChange",
    "staffChange",
    "question",
    "reply",
    "review",
    "listingReport",
    "listingReportResult",
    "moderation",
  ])
  .meta({ id: "NotificationKind" });
export type NotificationKind = z.output<typeof notificationKindSchema>;

/** A topic is one switch in the user's settings. The settings list them in this order. */
export const notificationTopicSchema = z
  .enum([
    "attendance",
    "notArrived",
    "scheduleChange",
    "absenceReport",
    "alarm",
    "locationSharing",
    "notice",
    "grade",
    "report",
    "paymentReminder",
    "tuitionChange",
    "inquiry",
    "question",
    "review",
    "reply",
    "verificationResult",
    "linkChange",
  ])
  .meta({ id: "NotificationTopic" });
export type NotificationTopic = z.output<typeof notificationTopicSchema>;

interface KindDefinition {
  topic: NotificationTopic;
  /** The Android notification channel. */
  channelId: "attendance" | "safety" | "general";
  /** Selects the worker pool that sends the push. */
  priority: "alarm" | "high" | "normal";
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindDefinition> = {
  attendance: { topic: "attendance", channelId: "attendance", priority: "high" },
  attendanceCorrection: { topic: "attendance", channelId: "attendance", priority: "high" },
  notArrived: { topic: "notArrived", channelId: "attendance", priority: "high" },
  absenceReport: { topic: "absenceReport", channelId: "attendance", priority: "normal" },
  absenceDecision: { topic: "attendance", channelId: "attendance", priority: "normal" },
  scheduleChange: { topic: "scheduleChange", channelId: "general", priority: "normal" },
  alarm: { topic: "alarm", channelId: "safety", priority: "alarm" },
  alarmStopped: { topic: "alarm", channelId: "safety", priority: "alarm" },
  locationSharingStarted: { topic: "locationSharing", channelId: "safety", priority: "high" },
  locationSharingEnded: { topic: "locationSharing", channelId: "safety", priority: "high" },
  locationSharingRequested: { topic: "locationSharing", channelId: "safety", priority: "high" },
  tuitionChange: { topic: "tuitionChange", channelId: "general", priority: "normal" },
  tuitionDue: { topic: "paymentReminder", channelId: "general", priority: "normal" },
  inquiry: { topic: "inquiry", channelId: "general", priority: "normal" },
  verificationResult: { topic: "verificationResult", channelId: "general", priority: "normal" },
  notice: { topic: "notice", channelId: "general", priority: "normal" },
  grade: { topic: "grade", channelId: "general", priority: "normal" },
  report: { topic: "report", channelId: "general", priority: "normal" },
  paymentReminder: { topic: "paymentReminder", channelId: "general", priority: "normal" },
  familyLinkChange: { topic: "linkChange", channelId: "general", priority: "normal" },
  rosterLinkChange: { topic: "linkChange", channelId: "general", priority: "normal" },
  ownLinkChange: { topic: "linkChange", channelId: "general", priority: "normal" },
  membershipChange: { topic: "linkChange", channelId: "general", priority: "normal" },
  staffChange: { topic: "linkChange", channelId: "general", priority: "normal" },
  question: { topic: "question", channelId: "general", priority: "normal" },
  reply: { topic: "reply", channelId: "general", priority: "normal" },
  review: { topic: "review", channelId: "general", priority: "normal" },
  listingReport: { topic: "verificationResult", channelId: "general", priority: "normal" },
  listingReportResult: { topic: "reply", channelId: "general", priority: "normal" },
  moderation: { topic: "reply", channelId: "general", priority: "normal" },
};

export function isAlarmKind(kind: NotificationKind): boolean {
  return NOTIFICATION_KINDS[kind].priority === "alarm";
}

/** The roles whose settings show each topic. */
export const TOPIC_ROLES: Record<NotificationTopic, Role[]> = {
  attendance: ["parent"],
  notArrived: ["parent"],
  scheduleChange: ["parent", "student"],
  absenceReport: ["director"],
  alarm: ["parent"],
  locationSharing: ["parent", "student"],
  notice: ["parent", "student"],
  grade: ["parent"],
  report: ["parent"],
  paymentReminder: ["parent"],
  tuitionChange: ["parent", "student", "director"],
  inquiry: ["director"],
  question: ["director"],
  review: ["director"],
  reply: ["parent", "director"],
  verificationResult: ["director"],
  linkChange: ["parent", "student", "director"],
};

export type StoredSettings = Partial<Record<NotificationTopic, boolean>>;

/** Every topic is enabled by default. */
export function isTopicEnabled(topic: NotificationTopic, storedSettings: StoredSettings): boolean {
  if (!isTopicEditable(topic)) return true;
  return storedSettings[topic] ?? true;
}

export function isTopicEditable(topic: NotificationTopic): boolean {
  return topic !== "alarm" && topic !== "linkChange";
}
