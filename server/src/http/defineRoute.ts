import type { Request } from "express";
import { z } from "zod";
import { runWithTransactionContext } from "../db/transaction.ts";
import type { Context } from "../dependencies.ts";
import type { Language } from "../domain/enums.ts";
import { runIdempotentWrite } from "../features/identity/idempotency/service.ts";
import type { AccessPolicy } from "./access.ts";
import type { Caller } from "./authenticate.ts";
import { getRequestLanguage } from "./language.ts";
import { parseInput } from "./parseInput.ts";

const DEFAULT_MAX_BODY_SIZE = "256kb";

export const writeHeadersSchema = z.object({ "idempotency-key": z.uuid().optional() });

export type TrafficClass = "standard" | "publicRead" | "alarm" | "healthCheck";

interface RouteMetadata {
  operationId: string;
  summary: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI syntax: /academies/{academyId}. */
  path: string;
  /**
   * A write runs in one transaction and honors the Idempotency-Key header. Set this to false when
   * the handler calls an outside service or must commit before it rejects the request.
   */
  isTransactional?: boolean;
  /**
   * Selects the connection pool and the rate limit. Defaults to "publicRead" for a GET that a guest
   * may send, and otherwise to "standard".
   */
  trafficClass?: TrafficClass;
  maxBodySize?: string;
}

interface RouteInput<Params, Query, Body, Actor> {
  params: Params;
  query: Query;
  body: Body;
  actor: Actor;
  language: Language;
  clientAddress: string;
}

type ObjectSchema<Output> = z.ZodObject & z.ZodType<Output>;

interface RouteDefinition<Params, Query, Body, Actor, Response> extends RouteMetadata {
  access: AccessPolicy<Actor, NoInfer<Params>>;
  params?: ObjectSchema<Params>;
  query?: ObjectSchema<Query>;
  body?: z.ZodType<Body>;
  /** Returns the fields that a retry with the same Idempotency-Key must repeat. The default is all. */
  selectStableFields?: (body: Body) => object;
  /** Without a response schema the route returns 204. */
  response?: z.ZodType<Response>;
  handle: (
    input: RouteInput<Params, Query, Body, Actor>,
    context: Context,
  ) => Promise<NoInfer<Response>>;
}

export interface Route extends Required<RouteMetadata> {
  token: AccessPolicy<unknown>["token"];
  schemas: { params?: z.ZodObject; query?: z.ZodObject; body?: z.ZodType; response?: z.ZodType };
  execute: (request: Request, caller: Caller, context: Context) => Promise<unknown>;
}

function parseOptionalInput<Output>(
  schema: z.ZodType<Output> | undefined,
  input: unknown,
  language: Language,
): Output {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-type-assertion -- Without a schema, defineRoute defaults Output to undefined.
  return schema ? parseInput(schema, input, language) : (undefined as Output);
}

/** Authorizes before it parses the query and the body, so a forbidden caller receives no field error. */
function readRouteInput<Params, Query, Body, Actor, Response>(
  definition: RouteDefinition<Params, Query, Body, Actor, Response>,
  request: Request,
  { session, kiosk, clientAddress }: Caller,
): RouteInput<Params, Query, Body, Actor> {
  const language = getRequestLanguage(request);
  const params = parseOptionalInput<Params>(definition.params, request.params, language);
  const actor = definition.access.authorize(session, params, kiosk);
  const query = parseOptionalInput<Query>(definition.query, request.query, language);
  const body = parseOptionalInput(definition.body, request.body, language);
  return { params, query, body, actor, language, clientAddress };
}

/** Runs the handler in one transaction, and once for each Idempotency-Key of a user. */
function executeWrite<Params, Query, Body, Actor, Response>(
  definition: RouteDefinition<Params, Query, Body, Actor, Response>,
  request: Request,
  caller: Caller,
  context: Context,
): Promise<unknown> {
  const { operationId, handle, selectStableFields } = definition;
  const input = readRouteInput(definition, request, caller);
  const { params, query, body, language } = input;
  const key = parseInput(writeHeadersSchema, request.headers, language)["idempotency-key"];
  const userId = caller.session?.userId;

  return runWithTransactionContext(context, (transactionContext) => {
    const write = () => handle(input, transactionContext);
    if (!key || !userId) return write();
    const stableInput = { params, query, body: selectStableFields?.(body) ?? body };
    const attempt = { userId, key, operationId, input: stableInput };
    return runIdempotentWrite(transactionContext, attempt, write);
  });
}

/** Declares a route once for validation, authorization, handler types and the OpenAPI file. */
export function defineRoute<
  Actor,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Response = void,
>(definition: RouteDefinition<Params, Query, Body, Actor, Response>): Route {
  const { operationId, summary, method, path, access, handle } = definition;
  const isTransactional = definition.isTransactional ?? method !== "get";
  const isPublicRead = method === "get" && access.token !== "required";

  return {
    operationId,
    summary,
    method,
    path,
    isTransactional,
    trafficClass: definition.trafficClass ?? (isPublicRead ? "publicRead" : "standard"),
    maxBodySize: definition.maxBodySize ?? DEFAULT_MAX_BODY_SIZE,
    token: access.token,
    schemas: definition,
    execute: (request, caller, context) =>
      isTransactional
        ? executeWrite(definition, request, caller, context)
        : handle(readRouteInput(definition, request, caller), context),
  };
}
