import type { TestApi } from "../testApi.ts";
import { resolveActor } from "./actors.ts";
import { createValidRequest, type Operation } from "./operations.ts";
import type { ActorName } from "./scenario.ts";

type PathParams = Record<string, string>;

/** Creates a scenario, and returns functions that send the operation's valid request in it. */
export async function prepareRequest(api: TestApi, operation: Operation) {
  const { scenario, request } = await createValidRequest(api, operation);

  function send(client: TestApi["guest"], paramOverrides: PathParams = {}) {
    const values: PathParams = { ...request.params, ...paramOverrides };
    const url = operation.path.replaceAll(
      /\{(\w+)\}/g,
      (match, name: string) => values[name] ?? match,
    );
    return client[operation.method](url).query(request.query).send(request.body);
  }

  async function sendAs(actorName: ActorName, paramOverrides?: PathParams) {
    if (actorName === "guest") return send(api.guest, paramOverrides);
    return send(api.as(await resolveActor(api, scenario, actorName)), paramOverrides);
  }
  return { scenario, send, sendAs };
}
