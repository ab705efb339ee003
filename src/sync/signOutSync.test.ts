import { onlineManager } from "@tanstack/react-query";
import {
  listRequests,
  refuseOperation,
  signInAs,
  testEnvironment,
} from "../../test/testEnvironment";
import { endSession } from "../state/session";
import { startSignOutSync } from "./signOutSync";

let stopSync;

beforeEach(() => {
  stopSync = startSignOutSync();
});

afterEach(() => {
  stopSync();
});

it("revokes the token of an offline sign-out after reconnecting", async () => {
  onlineManager.setOnline(false);
  const { token } = signInAs("parent");
  endSession();

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequests("signOut")).toMatchObject([
    { headers: { Authorization: `Bearer ${token}` } },
  ]);
});

it("repeats a failed sign-out until the server confirms it", async () => {
  signInAs("student");
  refuseOperation("signOut", 503, "serviceUnavailable");
  endSession();
  await jest.advanceTimersByTimeAsync(0);
  testEnvironment.api.handlers.signOut = () => undefined;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listRequests("signOut")).toHaveLength(2);
});
