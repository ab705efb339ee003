import type { Request } from "express";
import { z } from "zod";
import { runWithTransactionContext } from "../db/transaction.ts";
import type { Context } from "../dependencies.ts";
import type { Language } from "../domain/enums.ts";
import { ApiError } from "../errors/ApiError.ts";
import { runIdempotentWrite } from "../features/identity/idempotency/service.ts";
import type { AccessPolicy } from "./access.ts";
import { createInvalidTokenError, type Caller } from "./authenticate.ts";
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
   * Selects the connection pool and the rate limit in createRouter.ts. Defaults to "publicRead" for
   * a GET that a guest may send, and otherwise to "standard".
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

  async function execute(request: Request, caller: Caller, context: Context): Promise<unknown> {
    const { session, kiosk, invalidToken, clientAddress } = caller;
    if (invalidToken !== undefined && access.token !== "ignored") {
      throw await createInvalidTokenError(context, invalidToken);
    }
    if (kiosk && access.token !== "kiosk" && access.token !== "ignored") {
      throw new ApiError("forbidden", `a kiosk's token cannot call ${operationId}`);
    }
    const language = getRequestLanguage(request);
    const params = parseOptionalInput<Params>(definition.params, request.params, language);
    const input = {
      params,
      actor: access.authorize(session, params, kiosk),
      query: parseOptionalInput<Query>(definition.query, request.query, language),
      body: parseOptionalInput(definition.body, request.body, language),
      language,
      clientAddress,
    };
    if (!isTransactional) return handle(input, context);

    const key = parseInput(writeHeadersSchema, request.headers, language)["idempotency-key"];
    return runWithTransactionContext(context, (transactionContext) => {
      const write = () => handle(input, transactionContext);
      if (!key || !session) return write();
      const scope = { userId: session.userId, key, operationId };
      const body = definition.selectStableFields?.(input.body) ?? input.body;
      const stableInput = { params, query: input.query, body };
      return runIdempotentWrite(transactionContext, { ...scope, input: stableInput }, write);
    });
  }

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
    execute,
  };
}
