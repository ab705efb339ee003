import type { IncomingHttpHeaders } from "node:http";
import type { Server, Socket } from "node:net";
import type { Readable, Writable } from "node:stream";
import { text as readText } from "node:stream/consumers";
import { onTestFinished } from "vitest";

import { listenOnLoopback } from "./listenOnLoopback.ts";

export const PUSH_MESSAGE = {
  title: "등원 알림",
  body: "민준 학생이 16:02에 등원했어요.",
  channelId: "attendance",
  isAlarm: false,
  data: { notificationId: "1", userId: "user", kind: "attendance" },
} as const;

type Reply =
  | { status: number; body?: object | string; headers?: Record<string, string> }
  | "hang"
  | "disconnect";

/** What the request listeners of node:http and node:http2 have in common. */
type RequestListener = (
  request: Readable & { url?: string; headers: IncomingHttpHeaders },
  response: Writable & { writeHead: (status: number, headers?: Record<string, string>) => void },
) => Promise<void>;

/** Starts a loopback server for one test. It answers with `replies` in order, then repeats the last. */
export async function startPushServer(
  createServer: (listener: RequestListener) => Server,
  replies: Reply[],
) {
  const requests: { url?: string; headers: IncomingHttpHeaders; body: string }[] = [];
  const sockets: Socket[] = [];
  const disconnectClients = () => sockets.forEach((socket) => socket.destroy());
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await readText(request) });
    const reply = replies[requests.length - 1] ?? replies.at(-1);
    if (reply === "disconnect") disconnectClients();
    if (typeof reply !== "object") return;
    response.writeHead(reply.status, reply.headers);
    response.end(typeof reply.body === "object" ? JSON.stringify(reply.body) : reply.body);
  });
  server.on("connection", (socket) => sockets.push(socket));
  const host = await listenOnLoopback(server);

  function stopServer() {
    server.close();
    disconnectClients();
  }
  onTestFinished(stopServer);
  return { origin: `http://${host}`, requests, sockets, stopServer };
}
