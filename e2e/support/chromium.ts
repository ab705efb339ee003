import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromiumPath(): string {
  const candidates = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(Boolean);
  if (!chromiumPath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return chromiumPath;
}
