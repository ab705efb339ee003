import { once } from "node:events";
import type { Server } from "node:net";
import { z } from "zod";

const LOOPBACK_ADDRESS = "127.0.0.1";

/** Starts `server` on a free port and returns its host, as "127.0.0.1:port". */
export async function listenOnLoopback(server: {
  listen: (port: number, address: string) => Server;
}): Promise<string> {
  const listener = server.listen(0, LOOPBACK_ADDRESS);
  await once(listener, "listening");
  const { port } = z.object({ port: z.int() }).parse(listener.address());
  return `${LOOPBACK_ADDRESS}:${port}`;
}
