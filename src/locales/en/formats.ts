import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const formats: Translation<typeof ko.formats> = {
  money: "₩{{amount}}",
  underOnePercent: "under 1%",
  justNow: "just now",
  minutesAgo: "{{count}} min ago",
  hoursAgo: "{{count}} hr ago",
  yesterday: "yesterday",
  datePatterns: {
    time: "h:mm a",
    clockTime: "h:mm",
    dayPeriod: "a",
    hour: "haaaaa",
    weekdayDay: "EEE'\n'd",
    monthDay: "MMM d",
    numericMonthDay: "M/d",
    monthDayWeekday: "EEEE, MMM d",
    monthDayTime: "MMM d, h:mm a",
    fullDate: "MMM d, yyyy",
    month: "MMM",
    yearMonth: "MMMM yyyy",
    shortYearMonth: "MMM yyyy",
    year: "yyyy",
    weekday: "EEE",
  },
};
