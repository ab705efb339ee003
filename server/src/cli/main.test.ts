import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { expect, it } from "vitest";
import { createAcademy } from "../../dev/factories/academies.ts";
import { setUpTestApi } from "../../test/testApi.ts";
import { createApplicant } from "../../test/verifications.ts";

const api = setUpTestApi();
const TIMEOUT_MS = 60_000;

/** Runs the command with a standard output that nothing reads. */
async function runWithClosedOutput(...args) {
  const child = spawn(process.execPath, ["--import", "tsx", "src/cli/main.ts", ...args], {
    env: { ...process.env, DATABASE_URL: api.settings.DATABASE_URL },
  });
  child.stdout.destroy();
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, "exit")]);
  return { errorOutput, exitCode };
}

it("prints no stack trace when its output pipe closes", { timeout: TIMEOUT_MS }, async () => {
  const { id: academyId } = await createAcademy(api);
  await (await createApplicant(api)).submitVerification({ academyId });

  expect(await runWithClosedOutput("list-claims")).toEqual({ errorOutput: "", exitCode: 0 });
});

it("rejects an empty --reason", { timeout: TIMEOUT_MS }, async () => {
  const result = await runWithClosedOutput("reject-claim", crypto.randomUUID(), "--reason", " ");

  expect(result).toEqual({
    errorOutput: expect.stringContaining("Expected a reason"),
    exitCode: 1,
  });
});
