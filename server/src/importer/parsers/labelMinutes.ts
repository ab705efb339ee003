interface LabelMinutes {
  monthlyMinutes: number;
  isEstimated: boolean;
}

const ASSUMED_WEEKS_PER_MONTH = 4.2;
const MAX_SESSION_MINUTES = 360;
const MIN_MONTHLY_TOTAL_MINUTES = 200;

function findNumber(pattern: RegExp, text: string): number | null {
  const digits = pattern.exec(text)?.[1];
  return digits === undefined ? null : Number(digits);
}

function findDurationMinutes(text: string): number | null {
  const minutes = findNumber(/(\d+(?:\.\d+)?)분/, text);
  if (minutes !== null) return minutes + 60 * (findNumber(/(\d)시간 ?\d+분/, text) ?? 0);
  const hours = findNumber(/(?<![주월총\d.] ?)(\d(?:\.\d)?)시간/, text);
  return hours === null ? null : hours * 60;
}

/** Reads "월1200분" or "월20시간". */
function findStatedMonthlyMinutes(text: string): number | null {
  const hours = findNumber(/(?<!\d개?)월 ?(\d+(?:\.\d+)?)시간/, text);
  return hours === null ? findNumber(/(?<!\d개?)[월총] ?(\d{3,})분/, text) : hours * 60;
}

/** Sums terms such as "월12회,회90분+월2회,회120분". */
function sumMonthlySessions(text: string): number {
  let totalMinutes = 0;
  for (const [, sessionCount, minutes] of text.matchAll(/월 ?(\d+)회\D{0,6}(\d+)분/g)) {
    const isSessionLength = Number(minutes) <= MAX_SESSION_MINUTES;
    totalMinutes += Number(minutes) * (isSessionLength ? Number(sessionCount) : 1);
  }
  return totalMinutes;
}

/** Sums terms such as "주2회,회90분+주1회,회60분". Returns 0 when no term has both numbers. */
function sumWeeklySessions(text: string): number {
  let totalMinutes = 0;
  for (const term of text.split("+")) {
    const sessionCount =
      findNumber(/주 ?([1-7]) ?[회일,/)]/, term) ?? findNumber(/분 ?[*×xX]? ?([1-7])[회일]/, term);
    totalMinutes += (sessionCount ?? 0) * (findDurationMinutes(term) ?? 0);
  }
  return totalMinutes;
}

function createLabelMinutes(minutes: number, isEstimated = false): LabelMinutes {
  return { monthlyMinutes: Math.round(minutes), isEstimated };
}

/** Returns null when the label states a number of weeks that is not one month. */
function convertWeeklyMinutes(weeklyMinutes: number, text: string): LabelMinutes | null {
  const weekCount = findNumber(/[*×xX(, 회](\d+(?:\.\d+)?)주(?! ?\d ?[회일])/, text);
  if (weekCount === null) return createLabelMinutes(weeklyMinutes * ASSUMED_WEEKS_PER_MONTH, true);
  return weekCount >= 4 && weekCount <= 5 ? createLabelMinutes(weeklyMinutes * weekCount) : null;
}

/** Returns the monthly class time that a course label states, or null when it is not clear. */
export function parseLabelMinutes(label: string): LabelMinutes | null {
  const text = label.replace(/(?<!\d)(\d),(\d{3})분/, "$1$2분");
  const statedTotal = findStatedMonthlyMinutes(text);
  if (statedTotal) return createLabelMinutes(statedTotal);

  const minutes = findDurationMinutes(text);
  if (!minutes) return null;

  const monthlySessionMinutes = sumMonthlySessions(text);
  if (monthlySessionMinutes > 0) return createLabelMinutes(monthlySessionMinutes);
  if (minutes > MAX_SESSION_MINUTES) return createLabelMinutes(minutes);

  const weeklyMinutes = sumWeeklySessions(text);
  if (weeklyMinutes > 0) return convertWeeklyMinutes(weeklyMinutes, text);

  const isBracketedTotal = minutes >= MIN_MONTHLY_TOTAL_MINUTES && /\(\d+분\)/.test(text);
  return isBracketedTotal ? createLabelMinutes(minutes) : null;
}
