import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import pg from "pg";
import { onTestFinished } from "vitest";
import { z } from "zod";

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
  await once(server.listen(0, "127.0.0.1"), "listening");
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${z.object({ port: z.int() }).parse(server.address()).port}`;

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
