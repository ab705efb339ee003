import { add, type Duration } from "date-fns";
import type { Clock } from "../src/time/clock.ts";

/** Friday 8 January 2027, 16:00 in Seoul. */
export const TEST_START_TIME = "2027-01-08T16:00:00+09:00";

/** A clock that moves only when a test moves it. */
export class TestClock implements Clock {
  private currentTime = new Date(TEST_START_TIME);

  now(): Date {
    return this.currentTime;
  }

  setTime(isoTime: string): void {
    this.currentTime = new Date(isoTime);
  }

  advanceTime(duration: Duration): void {
    this.currentTime = add(this.currentTime, duration);
  }
}
