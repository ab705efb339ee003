import { randomUUID } from "expo-crypto";
import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

export function createKioskRoutes() {
  const kiosks: Schemas["Kiosk"][] = [];
  const checkedInNumbers: number[] = [];

  const handlers: FakeHandlers = {
    listKiosks: () => ({ items: kiosks }),
    createKiosk({ body }) {
      const id = randomUUID();
      kiosks.push({ ...body, id, createdAt: new Date().toISOString(), lastUsedAt: null });
      return { id, token: "kiosk-token" };
    },
    getKioskSession: () => ({ academyName: "한걸음수학학원" }),
    previewKioskCheckIn: () => ({ givenName: "Harin" }),
    recordKioskCheckIn({ body }) {
      checkedInNumbers.push(body.attendanceNumber);
      return { kind: "in", at: new Date().toISOString(), isDuplicate: false };
    },
  };
  return { kiosks, checkedInNumbers, handlers };
}
