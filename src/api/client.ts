import axios, { type AxiosAdapter } from "axios";
import { REQUEST_TIMEOUT_MS } from "../constants/config";
import { getLanguage } from "../locales/i18n";
import { guardCurrentTap } from "../state/doubleTapGuard";
import { expireSession, getValidSession } from "../state/session";
import { endpoints } from "./endpoints";
import { ApiError, NetworkError } from "./errors";
import { fillPathTemplate } from "./pathTemplate";
import type { OperationId, RequestInput, ResponseBody, Schemas } from "./types";

export interface ApiConnection {
  baseURL: string;
  adapter?: AxiosAdapter;
}

export interface RequestOptions {
  signal?: AbortSignal;
  /** A UUID. The server applies requests with the same key once. */
  idempotencyKey?: string;
  /** Replaces the token of the current session. */
  token?: string;
}

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Serializes arrays as subject=math&subject=english.
  paramsSerializer: { indexes: null },
});

function getAuthorizationHeader(token = getValidSession()?.token) {
  return token && `Bearer ${token}`;
}

httpClient.interceptors.request.use((request) => {
  request.headers.set("Accept-Language", getLanguage());
  return request;
});

httpClient.interceptors.response.use(null, (error: unknown) => {
  if (!axios.isAxiosError<Schemas["ErrorResponse"] | null>(error)) throw error;
  const { response, config } = error;
  if (!response?.data?.code) throw new NetworkError(error.message);

  const isCurrentSession = config?.headers.Authorization === getAuthorizationHeader();
  if (response.data.code === "unauthenticated" && isCurrentSession) expireSession();
  throw new ApiError(response.status, response.data);
});

export function configureApiClient(connection: ApiConnection): void {
  Object.assign(httpClient.defaults, connection);
}

/** Sends an operation of the OpenAPI file. Rejects with an ApiError or a NetworkError. */
export async function callApi<Id extends OperationId>(
  operationId: Id,
  input: RequestInput<Id>,
  { signal, idempotencyKey, token }: RequestOptions = {},
): Promise<ResponseBody<Id>> {
  const { method, path } = endpoints[operationId];
  if (method !== "get") guardCurrentTap();
  const response = await httpClient.request<ResponseBody<Id>>({
    method,
    url: fillPathTemplate(path, input.path),
    params: input.query,
    data: input.body,
    headers: { Authorization: getAuthorizationHeader(token), "Idempotency-Key": idempotencyKey },
    signal,
  });
  return response.data;
}
