import { Agent } from "node:http";
import axios from "axios";
import { endpoints } from "../../src/api/endpoints";
import { fillPathTemplate } from "../../src/api/pathTemplate";
import type { OperationId, RequestInput, ResponseBody, Schemas } from "../../src/api/types";
import { API_PORT } from "./ports";

export interface TestUser {
  id: string;
  role: Schemas["Role"];
  token: string;
}

interface NamedRecord {
  id: string;
  name: string;
}

/** Sets up a test's own data through the API and the dev routes. */
export class ServerDriver {
  private readonly client = axios.create({
    baseURL: `http://127.0.0.1:${API_PORT}`,
    paramsSerializer: { indexes: null },
    proxy: false,
    // The server can close an idle connection just as a request reuses it.
    httpAgent: new Agent({ keepAlive: false }),
  });

  /** Calls the API as `user`, or as a guest when it is null. */
  async callApi<Id extends OperationId>(
    user: Pick<TestUser, "token"> | null,
    operationId: Id,
    input: RequestInput<Id>,
  ) {
    const { method, path } = endpoints[operationId];
    const headers = user ? { Authorization: `Bearer ${user.token}` } : {};
    const url = fillPathTemplate(path, input.path);
    const response = await this.client.request<ResponseBody<Id>>({
      method,
      url,
      headers,
      params: input.query,
      data: input.body,
    });
    return response.data;
  }

  async getDevRoute<Result>(path: string, query?: object): Promise<Result> {
    return (await this.client.get<Result>(`/dev${path}`, { params: query })).data;
  }

  async postDevRoute<Result>(path: string, body: object = {}): Promise<Result> {
    return (await this.client.post<Result>(`/dev${path}`, body)).data;
  }

  /** All tests share the sample accounts, so a test that writes creates its own user. */
  getSampleUser(role: Schemas["Role"] | Schemas["StaffRole"]) {
    return this.postDevRoute<TestUser>("/sample-sessions", { role });
  }

  createUser(role: Schemas["Role"], displayName?: string) {
    return this.postDevRoute<TestUser>("/users", { role, displayName });
  }

  createFamily() {
    return this.postDevRoute<{ parent: TestUser; student: TestUser; child: NamedRecord }>(
      "/families",
    );
  }

  createAcademyOwner(academyName: string) {
    return this.postDevRoute<{ director: TestUser; academy: NamedRecord }>("/academy-owners", {
      name: academyName,
    });
  }
}
