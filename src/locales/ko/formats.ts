export const formats = {
  money: "{{amount}}원",
  justNow: "방금",
  minutesAgo: "{{count}}분 전",
  hoursAgo: "{{count}}시간 전",
  yesterday: "어제",
  datePatterns: {
    time: "a h:mm",
    monthDay: "M월 d일",
    numericMonthDay: "M/d",
    monthDayWeekday: "M월 d일 EEEE",
    monthDayTime: "M월 d일 a h:mm",
    fullDate: "yyyy년 M월 d일",
    month: "M월",
    yearMonth: "yyyy년 M월",
    year: "yyyy년",
    weekday: "EEE",
  },
};
