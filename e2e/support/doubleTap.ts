import { setTimeout } from "node:timers/promises";
import type { Locator, Page } from "@playwright/test";

/** The second tap of a finger does not land on the same pixel. */
const SECOND_TAP_OFFSET_PX = 3;

/**
 * Playwright clicks faster than a person, so the app would take two steps of a test for a double
 * tap. This puts a second on each side of a mouse click's timestamp. `doubleTap` uses a pen.
 */
export async function separateClicks(page: Page): Promise<void> {
  await page.addInitScript(() => {
    let offsetMs = 0;
    window.addEventListener(
      "click",
      (event) => {
        const gapMs = event.pointerType === "mouse" ? 1000 : 0;
        const value = event.timeStamp + offsetMs + gapMs;
        Object.defineProperty(event, "timeStamp", { value, configurable: true });
        offsetMs += 2 * gapMs;
      },
      { capture: true },
    );
  });
}

/** Taps the center of `target` twice, whatever is there at the second tap. Returns the position. */
export async function doubleTap(target: Locator, intervalMs: number) {
  await target.click({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error("target has no bounding box");
  const session = await target.page().context().newCDPSession(target.page());
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;

  // An explicit timestamp keeps the interval exact on a busy machine.
  async function sendTap(offsetPx: number, timeMs: number) {
    for (const type of ["mousePressed", "mouseReleased"] as const) {
      await session.send("Input.dispatchMouseEvent", {
        type,
        x: x + offsetPx,
        y: y + offsetPx,
        timestamp: timeMs / 1000,
        pointerType: "pen",
        button: "left",
        clickCount: 1,
      });
    }
  }

  const startTimeMs = Date.now();
  await sendTap(0, startTimeMs);
  await setTimeout(intervalMs);
  await sendTap(SECOND_TAP_OFFSET_PX, startTimeMs + intervalMs);
  return { x, y };
}
