import { connect, createServer, type Socket } from "node:net";
import pg from "pg";
import { onTestFinished } from "vitest";

import { listenOnLoopback } from "../listenOnLoopback.ts";

/** Forwards a loopback port to the test's database, so that the test can cut the link. */
export async function startDatabaseProxy(databaseUrl: string) {
  const database = new pg.Client(databaseUrl);
  const sockets: Socket[] = [];
  const server = createServer((socket) => {
    const upstream = connect(database.port, database.host);
    upstream.on("error", () => socket.destroy());
    socket.on("error", () => upstream.destroy()).on("close", () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
    sockets.push(socket);
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = await listenOnLoopback(server);

  function stopForwarding() {
    for (const socket of sockets) socket.unpipe();
  }
  function stopServer() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(stopServer);
  return { databaseUrl: proxyUrl.href, stopForwarding, stopServer };
}
