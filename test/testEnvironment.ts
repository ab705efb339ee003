import { randomUUID } from "expo-crypto";
import { createFakeApi } from "../dev/fakeApi/createFakeApi";
import { createRefusal } from "../dev/fakeApi/errors";
import { configureApiClient } from "../src/api/client";
import type { OperationId } from "../src/api/types";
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

/** Makes the fake API answer every request for `operationId` with an error response. */
export function refuseOperation(
  operationId: OperationId,
  ...refusal: Parameters<typeof createRefusal>
): void {
  testEnvironment.api.handlers[operationId] = () => {
    throw createRefusal(...refusal);
  };
}

/** Returns the requests for `operationId` that reached the fake API, oldest first. */
export function listRequests(operationId: OperationId) {
  return testEnvironment.api.requests.filter((request) => request.operationId === operationId);
}
