import { describe, expect, it, vi } from "vitest";
import { PUSH_MESSAGE } from "../../../test/pushServer.ts";
import { addCircuitBreaker, FAILURE_THRESHOLD } from "./circuitBreaker.ts";
import { PushError } from "./PushError.ts";

async function setUpFailedClient(error, failureCount) {
  const send = vi.fn().mockRejectedValue(error);
  const client = addCircuitBreaker({ send });
  const sendPushes = (length, message = PUSH_MESSAGE) =>
    Promise.allSettled(Array.from({ length }, () => client.send("device", message)));
  await sendPushes(failureCount);
  send.mockReset().mockResolvedValue({ status: "accepted" });
  return { send, sendPushes };
}

describe("addCircuitBreaker", () => {
  it("allows concurrent requests below the threshold", async () => {
    const { send, sendPushes } = await setUpFailedClient(
      new Error("timeout"),
      FAILURE_THRESHOLD - 1,
    );

    await sendPushes(3);

    expect(send).toHaveBeenCalledTimes(3);
  });

  it("allows one request at a time at the threshold", async () => {
    const { send, sendPushes } = await setUpFailedClient(new Error("timeout"), FAILURE_THRESHOLD);

    await sendPushes(3);

    expect(send).toHaveBeenCalledTimes(1);
  });

  it("sends every alarm while the circuit is open", async () => {
    const { send, sendPushes } = await setUpFailedClient(new Error("timeout"), FAILURE_THRESHOLD);

    await sendPushes(3, { ...PUSH_MESSAGE, isAlarm: true });

    expect(send).toHaveBeenCalledTimes(3);
  });

  it("closes after a success", async () => {
    const { send, sendPushes } = await setUpFailedClient(new Error("timeout"), FAILURE_THRESHOLD);
    await sendPushes(1);

    await sendPushes(3);

    expect(send).toHaveBeenCalledTimes(4);
  });

  it("remains closed while the service responds with errors", async () => {
    const { send, sendPushes } = await setUpFailedClient(
      new PushError("HTTP 429"),
      FAILURE_THRESHOLD,
    );

    await sendPushes(3);

    expect(send).toHaveBeenCalledTimes(3);
  });
});
