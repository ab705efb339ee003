import type { BrowserContext } from "@playwright/test";

/** A Monday that is not a holiday. The server and the phones run on from this time in every run. */
const START_TIME = "2027-01-11T10:00:00+09:00";

// Playwright's main process loads this module first, and its workers inherit the variable.
process.env.CLOCK_OFFSET_MS ??= String(Date.parse(START_TIME) - Date.now());
export const CLOCK_OFFSET_MS = Number(process.env.CLOCK_OFFSET_MS);

/** Returns YYYY-MM-DD in Seoul, `dayOffset` days after the server's date. */
export function getSeoulDate(dayOffset = 0): string {
  const date = new Date(Date.now() + CLOCK_OFFSET_MS + dayOffset * 86_400_000);
  return date.toLocaleDateString("en-CA", { timeZone: "Asia/Seoul" });
}

/** Shifts only Date. Playwright's clock also replaces the event timestamps that `doubleTap` sets. */
export async function shiftBrowserClock(context: BrowserContext): Promise<void> {
  await context.addInitScript((offsetMs) => {
    const getSystemTime = Date.now.bind(Date);
    Date.now = () => getSystemTime() + offsetMs;
    window.Date = new Proxy(Date, {
      construct: (target, values, newTarget): object =>
        // eslint-disable-next-line @typescript-eslint/no-unsafe-return -- Reflect.construct returns any.
        Reflect.construct(target, values.length > 0 ? values : [target.now()], newTarget),
    });
  }, CLOCK_OFFSET_MS);
}
