import { onlineManager } from "@tanstack/react-query";
import { createRefusal } from "../../dev/fakeApi/errors";
import { refuseOperation, signInAs, testEnvironment } from "../../test/testEnvironment";
import { updatePreferences } from "../state/preferences";
import { expireSession, useSessionStore } from "../state/session";
import { callApi } from "./client";
import { NetworkError } from "./errors";

describe("callApi", () => {
  it("sends the session token as a bearer header", async () => {
    const { token } = signInAs("parent");

    await callApi("getHealth", {});

    expect(testEnvironment.api.requests[0].headers.Authorization).toBe(`Bearer ${token}`);
  });

  it("sends the app's language", async () => {
    updatePreferences({ language: "ko" });

    await callApi("getHealth", {});

    expect(testEnvironment.api.requests[0].headers["Accept-Language"]).toBe("ko");
  });

  it("rejects with the server's message", async () => {
    refuseOperation("getHealth", 403, "forbidden", "Not yours.");

    await expect(callApi("getHealth", {})).rejects.toThrow("Not yours.");
  });

  it("rejects with a NetworkError without a response", async () => {
    onlineManager.setOnline(false);

    await expect(callApi("getHealth", {})).rejects.toBeInstanceOf(NetworkError);
  });

  it("expires the session when the server rejects its token", async () => {
    signInAs("parent");
    refuseOperation("getHealth", 401, "unauthenticated");

    await expect(callApi("getHealth", {})).rejects.toThrow();

    expect(useSessionStore.getState().hasExpired).toBe(true);
  });

  it("omits the token of an expired session", async () => {
    signInAs("parent");
    expireSession();

    await callApi("getHealth", {});

    expect(testEnvironment.api.requests[0].headers.Authorization).toBeUndefined();
  });

  it("keeps a new session when the rejected token belongs to the previous one", async () => {
    signInAs("parent");
    testEnvironment.api.handlers.getHealth = () => {
      signInAs("director");
      throw createRefusal(401, "unauthenticated");
    };

    await expect(callApi("getHealth", {})).rejects.toThrow();

    expect(useSessionStore.getState().session.role).toBe("director");
  });
});

describe("a repeated deletion", () => {
  const path = { academyId: "academy", reportId: "report", childId: "child", guardianId: "user" };

  it.each([
    ["deleteReportDraft", 404, "notFound"],
    ["deleteChild", 403, "forbidden"],
    ["removeGuardian", 403, "forbidden"],
    ["endOwnPairing", 403, "forbidden"],
    ["endKioskSession", 401, "unauthenticated"],
  ])("resolves when %s returns %i %s", async (operationId, status, code) => {
    refuseOperation(operationId, status, code);

    await expect(callApi(operationId, { path })).resolves.toBeUndefined();
  });

  it.each([
    ["deleteReportDraft", 403, "forbidden"],
    ["deleteChild", 403, "primaryGuardianRequired"],
    ["updateReportDraft", 404, "notFound"],
  ])("rejects when %s returns %i %s", async (operationId, status, code) => {
    refuseOperation(operationId, status, code);

    await expect(callApi(operationId, { path })).rejects.toMatchObject({ code });
  });
});
