import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import closeWithGrace from "close-with-grace";
import { closePools } from "./db/pools.ts";
import type { Dependencies } from "./dependencies.ts";
import { startJobRunner } from "./jobs/runner.ts";

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Serves `app` and runs jobs. On SIGINT or SIGTERM it finishes the work in progress and exits. */
export async function startServer(app: RequestListener, dependencies: Dependencies): Promise<void> {
  const { settings, logger } = dependencies;
  const stopJobRunner = startJobRunner(dependencies);
  const server = createServer(app).listen(settings.PORT, settings.LISTEN_ADDRESS);
  await once(server, "listening");
  logger.info({ address: server.address() }, "listening");

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.error({ err }, "shutting down after an uncaught error");
    // `close` ends only idle connections, and a proxy would keep sending on the others.
    server.prependListener("request", (_request, response) =>
      response.setHeader("Connection", "close"),
    );
    await Promise.all([once(server.close(), "close"), stopJobRunner()]);
    await closePools(dependencies);
  });
}
