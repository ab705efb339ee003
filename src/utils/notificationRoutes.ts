import { CommonActions, StackActions } from "@react-navigation/native";
import type { Schemas } from "../api/types";
import type { RootStackParamList } from "../types/navigation";

/** A stored notification or a push's data. A newer server can send a kind that this build lacks. */
export interface NotificationTarget {
  kind: string;
  childId?: string | null;
  academyId?: string | null;
  recordId?: string | null;
}

type ScreenRoute = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? { name: Name; params?: RootStackParamList[Name] }
    : { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

type RouteResolver = (target: NotificationTarget) => ScreenRoute | null;

const resolveThreadRoute: RouteResolver = ({ recordId }) =>
  recordId ? { name: "Thread", params: { postId: recordId } } : null;

const resolveAcademyRoute: RouteResolver = ({ academyId }) =>
  academyId ? { name: "AcademyDetail", params: { academyId } } : null;

const resolveAttendanceRoute: RouteResolver = ({ childId, academyId }) =>
  childId
    ? { name: "ChildAttendance", params: { childId, academyId: academyId ?? undefined } }
    : null;

const resolveInboxRoute: RouteResolver = ({ kind, childId, recordId }) => {
  if (!recordId) return { name: "Inbox" };
  const gradeChildId = kind === "grade" && childId ? childId : undefined;
  return { name: "InboxItem", params: { itemId: recordId, gradeChildId } };
};

const resolveLiveMapRoute: RouteResolver = ({ childId }) =>
  childId ? { name: "LiveMap", params: { childId } } : null;

const resolveAlarmRoute: RouteResolver = ({ childId }) =>
  childId ? { name: "ChildAlarm", params: { childId } } : null;

const ROUTES_BY_KIND: Partial<Record<string, RouteResolver>> = {
  alarm: resolveAlarmRoute,
  alarmStopped: resolveAlarmRoute,
  locationSharingStarted: resolveLiveMapRoute,
  locationSharingEnded: resolveLiveMapRoute,
  locationSharingRequested: () => ({ name: "LocationSharing" }),
  notice: resolveInboxRoute,
  grade: resolveInboxRoute,
  report: resolveInboxRoute,
  attendance: resolveAttendanceRoute,
  attendanceCorrection: resolveAttendanceRoute,
  notArrived: resolveAttendanceRoute,
  absenceReport: () => ({ name: "AbsenceReportList" }),
  scheduleChange: () => ({ name: "Tabs", params: { screen: "Home" } }),
  absenceDecision: resolveAttendanceRoute,
  familyLinkChange: ({ childId }) =>
    childId ? { name: "ChildDetail", params: { childId } } : null,
  paymentReminder({ childId, recordId }) {
    if (!childId) return null;
    return recordId
      ? { name: "FamilyInvoice", params: { childId, invoiceId: recordId } }
      : { name: "FamilyInvoices", params: { childId } };
  },
  tuitionDue: () => ({ name: "TuitionDue" }),
  rosterLinkChange({ childId, recordId }) {
    if (childId) return { name: "ChildDetail", params: { childId } };
    return recordId ? { name: "RosterEntry", params: { rosterEntryId: recordId } } : null;
  },
  inquiry: () => ({ name: "InquiryBoard" }),
  membershipChange: ({ academyId }) =>
    academyId ? { name: "Tabs", params: { screen: "Home" } } : null,
  staffChange: () => ({ name: "Members" }),
  question: resolveThreadRoute,
  reply: resolveThreadRoute,
  review: resolveThreadRoute,
  tuitionChange: resolveAcademyRoute,
  listingReport: () => ({ name: "Listing" }),
  listingReportResult: resolveAcademyRoute,
  verificationResult: () => ({ name: "Tabs", params: { screen: "Home" } }),
} satisfies Partial<Record<Schemas["NotificationKind"], RouteResolver>>;

/** Returns the action that opens the notification's screen, or null if it has none. */
export function createNotificationAction(target: NotificationTarget) {
  const route = ROUTES_BY_KIND[target.kind]?.(target);
  if (!route) return null;
  if (route.name === "Tabs") return CommonActions.navigate(route.name, route.params, { pop: true });
  // The same screen may be open for another academy, and `navigate` would reuse it.
  if (target.academyId && !target.childId) return StackActions.push(route.name, route.params);
  return CommonActions.navigate(route.name, route.params);
}
