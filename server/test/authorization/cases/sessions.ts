import { randomUUID } from "node:crypto";
import { USERS, type AuthorizationCases } from "../scenario.ts";

export default {
  listSessions: { allowed: USERS },
  setDeviceName: { allowed: USERS, createRequest: () => ({ body: { deviceName: "iPhone 16" } }) },
  revokeSession: { allowed: USERS, createRequest: () => ({ params: { sessionId: randomUUID() } }) },
} satisfies AuthorizationCases;
