// Starts the API's dev entry, then Expo. Expo keeps the terminal, for its QR code and shortcuts.
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";

const childProcesses: ChildProcess[] = [];

function stopChildProcesses(): void {
  for (const childProcess of childProcesses) childProcess.kill();
}

function superviseProcess(childProcess: ChildProcess): ChildProcess {
  childProcesses.push(childProcess);
  return childProcess.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildProcesses();
  });
}

// The terminal sends Ctrl-C to every process; this one only waits for the others to exit.
process.on("SIGINT", () => undefined).on("SIGTERM", stopChildProcesses);

const api = superviseProcess(fork("dev/main.ts", { cwd: "server", execArgv: ["--import", "tsx"] }));
const messageArguments: unknown[] = await once(api, "message");

superviseProcess(
  fork("node_modules/expo/bin/cli", ["start", "dev", ...process.argv.slice(2)], {
    execArgv: [],
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(messageArguments[0]) },
  }),
);
