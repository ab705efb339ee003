import which from "which";

/** The headless shell is first because it opens a page with half the CPU time. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

export function findChromiumPath(): string {
  const candidates = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(Boolean);
  if (!chromiumPath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return chromiumPath;
}
