import { createServer, type IncomingHttpHeaders } from "node:http";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";

import { listenOnLoopback } from "./listenOnLoopback.ts";

interface ModelReply {
  status?: number;
  body: object | string;
}

export function buildCompletion(message: object, finishReason: string | null = "stop"): ModelReply {
  const choice = {
    index: 0,
    message: { role: "assistant", ...message },
    finish_reason: finishReason,
  };
  return { body: { id: "chatcmpl-1", object: "chat.completion", choices: [choice] } };
}

/** Serves chat completions on a loopback port until the test ends. */
export async function startModelServer(createReply: () => ModelReply | Promise<ModelReply>) {
  const requests: { url?: string; headers: IncomingHttpHeaders; body: string }[] = [];
  const server = createServer((request, response) => {
    void text(request).then(async (requestBody) => {
      requests.push({ url: request.url, headers: request.headers, body: requestBody });
      const { status = 200, body } = await createReply();
      response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
    });
  });
  const host = await listenOnLoopback(server);
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { url: `http://${host}`, requests };
}
