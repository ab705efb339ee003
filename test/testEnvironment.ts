import { randomUUID } from "expo-crypto";
import { createFakeApi } from "../dev/fakeApi/createFakeApi";
import { configureApiClient } from "../src/api/client";
import { setSession, type Session } from "../src/state/session";
import { createTestServices } from "./createTestServices";

/** The fake API and the mocked device services of the current test. */
export const testEnvironment = { api: createFakeApi(), services: createTestServices() };

export function resetTestEnvironment(): void {
  testEnvironment.api = createFakeApi();
  testEnvironment.services = createTestServices();
  configureApiClient({ baseURL: "", adapter: testEnvironment.api.adapter });
}

export function signInAs(role: Session["role"]): Session {
  const session = { token: randomUUID(), userId: randomUUID(), role };
  setSession(session);
  return session;
}
