import { onlineManager } from "@tanstack/react-query";
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";
import { endpoints } from "../../src/api/endpoints";
import { ApiError } from "../../src/api/errors";

export interface RecordedRequest {
  operationId: string;
  path: Record<string, string>;
  query: unknown;
  body: unknown;
  headers: Record<string, unknown>;
}

const ROUTE_PATTERNS = Object.entries(endpoints)
  .sort(([, a], [, b]) => a.path.split("{").length - b.path.split("{").length)
  .map(([operationId, { method, path }]) => ({
    operationId,
    pattern: new RegExp(`^${method} ${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`),
  }));

function parseRequest({
  method = "",
  url = "",
  ...config
}: InternalAxiosRequestConfig): RecordedRequest {
  for (const { operationId, pattern } of ROUTE_PATTERNS) {
    const match = pattern.exec(`${method} ${url}`);
    if (!match) continue;
    const body: unknown = typeof config.data === "string" ? JSON.parse(config.data) : undefined;
    return {
      operationId,
      path: { ...match.groups },
      query: config.params,
      body,
      headers: config.headers.toJSON(),
    };
  }
  throw new Error(`No operation matches ${method} ${url}`);
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  headers: Record<string, string>,
  body: unknown,
): AxiosResponse {
  // The JSON round trip keeps the app from sharing objects with the stored records.
  const data: unknown = JSON.parse(JSON.stringify(body ?? null));
  return { config, status, statusText: "", headers, data };
}

/** An axios adapter that answers from `handlers` and appends each request to `requests`. */
export function createFakeAdapter(
  handlers: Partial<Record<string, (input: never) => unknown>>,
  requests: RecordedRequest[],
  responseHeaders: Record<string, string>,
): AxiosAdapter {
  return async (config) => {
    if (!onlineManager.isOnline()) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);

    const request = parseRequest(config);
    requests.push(request);
    const handler = handlers[request.operationId];
    if (!handler) throw new Error(`The fake API has no handler for ${request.operationId}`);

    try {
      const body: unknown = await Reflect.apply(handler, undefined, [request]);
      return createResponse(config, 200, responseHeaders, body);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, fields } = error;
      const body = { code, detail: code, message, fields };
      const response = createResponse(config, status, responseHeaders, body);
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
    }
  };
}
