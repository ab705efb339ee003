import axios, { type AxiosAdapter, type AxiosResponse } from "axios";
import Constants from "expo-constants";
import { REQUEST_TIMEOUT_MS } from "../constants/config";
import { getLanguage } from "../locales/i18n";
import { useAppUpdateStore } from "../state/appUpdate";
import { guardCurrentTap } from "../state/doubleTapGuard";
import { forgetDeletedAccount } from "../state/forgetDeletedAccount";
import { expireSession, getValidSession, recordAccessVersion } from "../state/session";
import { endpoints } from "./endpoints";
import { ApiError, hasErrorCode, NetworkError } from "./errors";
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
  timeoutMs?: number;
}

/** A deletion that ends the caller's access is refused with this code when it is repeated. */
const ENDED_ACCESS_CODES: Partial<Record<OperationId, Schemas["ErrorCode"]>> = {
  deleteChild: "forbidden",
  endKioskSession: "unauthenticated",
  endOwnPairing: "forbidden",
  removeGuardian: "forbidden",
};

const httpClient = axios.create({
  // Serializes arrays as subject=math&subject=english.
  paramsSerializer: { indexes: null },
});

function getAuthorizationHeader(token = getValidSession()?.token) {
  return token && `Bearer ${token}`;
}

httpClient.interceptors.request.use((request) => {
  request.headers.set("Accept-Language", getLanguage());
  request.headers.set("App-Version", Constants.expoConfig?.version);
  return request;
});

/** Applies the session status in `response`, unless the session has changed since. */
function updateSession({ config, headers }: AxiosResponse, errorCode?: Schemas["ErrorCode"]) {
  if (config.headers.Authorization !== getAuthorizationHeader()) return;
  if (errorCode === "unauthenticated") expireSession();
  else if (errorCode === "accountDeleted") forgetDeletedAccount();
  else if (headers["access-version"]) recordAccessVersion(Number(headers["access-version"]));
}

httpClient.interceptors.response.use(
  (response) => {
    updateSession(response);
    return response;
  },
  (error: unknown) => {
    if (!axios.isAxiosError<Schemas["ErrorResponse"] | null>(error)) throw error;
    const { response } = error;
    if (!response?.data?.code) throw new NetworkError(error.message);

    updateSession(response, response.data.code);
    if (response.data.code === "appUpdateRequired")
      useAppUpdateStore.setState({ isRequired: true });
    throw new ApiError(
      response.status,
      response.data,
      Number(response.headers["retry-after"] ?? 0),
    );
  },
);

export function configureApiClient(connection: ApiConnection): void {
  Object.assign(httpClient.defaults, connection);
}

/** Returns the absolute URL of a page on the server. */
export function getServerUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

async function sendRequest<Id extends OperationId>(
  operationId: Id,
  input: RequestInput<Id>,
  { signal, idempotencyKey, token, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions = {},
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
    timeout: timeoutMs,
  });
  return response.data;
}

/** Whether another user, or a request whose response was lost, has deleted the record. */
function isAlreadyDeleted(operationId: OperationId, error: unknown): boolean {
  if (endpoints[operationId].method !== "delete") return false;
  return hasErrorCode(error, ENDED_ACCESS_CODES[operationId] ?? "notFound");
}

/**
 * Sends an operation of the OpenAPI file. Rejects with an ApiError or a NetworkError. The deletion
 * of a record that is already deleted succeeds.
 */
export async function callApi<Id extends OperationId>(
  operationId: Id,
  input: RequestInput<Id>,
  options?: RequestOptions,
): Promise<ResponseBody<Id>> {
  try {
    return await sendRequest(operationId, input, options);
  } catch (error) {
    if (!isAlreadyDeleted(operationId, error)) throw error;
    // eslint-disable-next-line @typescript-eslint/no-unsafe-type-assertion -- No DELETE operation has a response body.
    return undefined as ResponseBody<Id>;
  }
}
