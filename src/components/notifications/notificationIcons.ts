import type { Schemas } from "../../api/types";
import { INBOX_KIND_TILES } from "../../constants/inbox";
import type { IconTileProps } from "../../types/icons";

type KindOrTopic = Schemas["NotificationKind"] | Schemas["NotificationTopic"];

const ICONS: Partial<Record<string, IconTileProps>> = {
  attendance: { icon: "checkmark-circle", tone: "success" },
  attendanceCorrection: { icon: "swap-horizontal", tone: "success" },
  absenceReport: { icon: "hand-left", tone: "warning" },
  absenceDecision: { icon: "checkmark-done", tone: "secondary" },
  scheduleChange: { icon: "calendar", tone: "accent" },
  notArrived: { icon: "time", tone: "warning" },
  alarm: { icon: "warning", tone: "danger" },
  alarmStopped: { icon: "volume-mute", tone: "neutral" },
  locationSharing: { icon: "navigate", tone: "primary" },
  locationSharingStarted: { icon: "navigate", tone: "primary" },
  locationSharingEnded: { icon: "navigate", tone: "neutral" },
  locationSharingRequested: { icon: "navigate", tone: "primary" },
  ...INBOX_KIND_TILES,
  paymentReminder: { icon: "card", tone: "accent" },
  tuitionChange: { icon: "pricetag", tone: "accent" },
  tuitionDue: { icon: "wallet", tone: "warning" },
  inquiry: { icon: "call", tone: "accent" },
  question: { icon: "help-circle", tone: "primary" },
  reply: { icon: "chatbubble-ellipses", tone: "primary" },
  review: { icon: "star", tone: "warning" },
  listingReport: { icon: "create", tone: "warning" },
  listingReportResult: { icon: "create", tone: "primary" },
  moderation: { icon: "flag", tone: "neutral" },
  verificationResult: { icon: "shield-checkmark", tone: "primary" },
  linkChange: { icon: "link", tone: "secondary" },
  familyLinkChange: { icon: "people", tone: "secondary" },
  ownLinkChange: { icon: "link", tone: "secondary" },
  membershipChange: { icon: "id-card", tone: "secondary" },
  staffChange: { icon: "id-card", tone: "secondary" },
  rosterLinkChange: { icon: "link", tone: "secondary" },
} satisfies Record<KindOrTopic, IconTileProps>;

/** A kind that a newer server added gets the general icon. */
export function getNotificationIcon(kindOrTopic: KindOrTopic): IconTileProps {
  return ICONS[kindOrTopic] ?? { icon: "notifications", tone: "neutral" };
}
