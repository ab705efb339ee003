import { formatEntranceCode, type EntranceCode } from "../../src/utils/attendance/entranceCode";
import type { ServerDriver, TestUser } from "./ServerDriver";

interface ScanningFamily {
  parent: TestUser;
  student: TestUser;
  director: TestUser;
  child: { id: string; name: string };
  code: EntranceCode;
}

/** Creates a linked student with a daily class, at an academy that has an entrance code. */
export async function createScanningFamily(
  server: ServerDriver,
  academyName: string,
  classmateNames: string[] = [],
) {
  const family = await server.postDevRoute<ScanningFamily>("/scanning-families", {
    name: academyName,
    classmateNames,
  });
  return { ...family, qrPayload: formatEntranceCode(family.code) };
}
