import { randomUUID } from "expo-crypto";
import { createFakeApi } from "../dev/fakeApi/createFakeApi";
import { createRefusal } from "../dev/fakeApi/errors";
import { configureApiClient } from "../src/api/client";
import { endpoints } from "../src/api/endpoints";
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

/** Makes the fake API answer no later request until the returned function is called. */
export function holdResponses(): () => void {
  const handlers: Partial<Record<string, (request: never) => unknown>> =
    testEnvironment.api.handlers;
  let releaseResponses: () => void;
  const release = new Promise<void>((resolve) => {
    releaseResponses = resolve;
  });
  for (const operationId of Object.keys(endpoints)) {
    const handler = handlers[operationId];
    handlers[operationId] = (request) => release.then(() => handler?.(request));
  }
  return () => releaseResponses();
}

/** Returns each operation that reached the fake API once, in alphabetical order. */
export function listRequestedOperations(): string[] {
  return [...new Set(testEnvironment.api.requests.map(({ operationId }) => operationId))].sort();
}

/** Returns the requests for `operationId` that reached the fake API, oldest first. */
export function listRequests(operationId: OperationId) {
  return testEnvironment.api.requests.filter((request) => request.operationId === operationId);
}
