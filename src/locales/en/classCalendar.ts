import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const classCalendar: Translation<typeof ko.classCalendar> = {
  title: "Calendar",
  open: "Open the calendar",
  sessionCount: "{{count}} classes",
  sessionCount_one: "{{count}} class",
  changedLegend: "Changed",
  noHolidayData: "This year's public holidays aren't known yet. Add a closure for days off.",
  date: "Date",
  note: "Reason (optional)",
  notifyNote: "The students' families are told at once, unless the day has passed.",
  session: {
    unnamed: "Class",
    noTime: "Time not recorded",
    moved: "New time",
    movedFrom: "Moved from {{date}}",
    makeUp: "Make-up",
  },
  change: { move: "Move this class", cancel: "Cancel this class", hold: "Run this class anyway" },
  closure: {
    title: "Add closure",
    startDate: "First day",
    endDate: "Last day",
    endBeforeStart: "Choose the first day or a later one.",
    submit: "Close on these days",
    removeDay: "Reopen this day",
    removeRange: "Reopen all its days",
    removeTitle: "Reopen {{dates}}?",
  },
  holiday: {
    closed: "Closed for the holiday",
    opened: "Open on the holiday",
    open: "Open",
    close: "Close",
    openTitle: "Hold classes on this holiday?",
    closeTitle: "Close for this holiday?",
  },
  makeUp: {
    title: "Add make-up",
    class: "Class",
    noClasses: "Add a class to the timetable first.",
    students: "Students",
    studentsHint: "Choose nobody to include the whole class.",
  },
};
