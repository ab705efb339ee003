import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const inbox: Translation<typeof ko.inbox> = {
  title: "Inbox",
  unreadButtonLabel: "Inbox, unread items",
  corrected: "Corrected",
  correctedAt: "Corrected by the academy on {{time}}.",
  unread: "New",
  markAllRead: "Mark all read",
  childFilter: "Child",
  allChildren: "All children",
  childWithUnread: "{{name}} · {{unreadCount}} new",
  kindFilter: "Type",
  kind: {
    all: "All",
    notice: "Notices",
    grade: "Grades",
    report: "Reports",
  },
  itemTitle: {
    notice: "Notice",
    grade: "Grade",
    report: "Learning report",
  },
  empty: {
    all: "Nothing here yet",
    notice: "No notices yet",
    grade: "No grades yet",
    report: "No reports yet",
    parentMessage: "Notices, grades and reports from linked academies appear here.",
    studentMessage: "When your academy sends a notice, you'll see it here.",
    enterCode: "Enter an academy's code",
  },
};
