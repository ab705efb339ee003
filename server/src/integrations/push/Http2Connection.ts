import {
  connect,
  type ClientHttp2Session,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
} from "node:http2";
import { text as readText } from "node:stream/consumers";

/** A NAT gateway drops an idle connection silently, and the next request on it would time out. */
const IDLE_TIMEOUT_MS = 180_000;

export interface Http2Response {
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
}

/** One multiplexed HTTP/2 session, opened on demand and replaced after it fails. */
export class Http2Connection {
  private readonly origin: string;
  private readonly timeoutMs: number;
  private session: ClientHttp2Session | null = null;

  constructor(origin: string, timeoutMs: number) {
    this.origin = origin;
    this.timeoutMs = timeoutMs;
  }

  async sendRequest(requestHeaders: OutgoingHttpHeaders, body: string): Promise<Http2Response> {
    const session = this.getSession();
    const stream = session.request(requestHeaders).end(body);
    let headers: IncomingHttpHeaders = {};
    stream.once("response", (responseHeaders) => {
      headers = responseHeaders;
    });
    // A timeout indicates a broken connection, so it ends the session and not only the stream.
    const timer = setTimeout(() => {
      session.destroy(new Error(`${this.origin} timed out after ${this.timeoutMs} ms`));
    }, this.timeoutMs);

    const text = await readText(stream).finally(() => clearTimeout(timer));
    const status = Number(headers[":status"]);
    if (!status) throw new Error(`${this.origin} closed the stream without a response`);
    return { status, headers, text };
  }

  private getSession(): ClientHttp2Session {
    if (this.session && !this.session.closed && !this.session.destroyed) return this.session;

    const session = connect(this.origin);
    // Each open stream receives the session's error and rejects its own request.
    session.on("error", () => undefined);
    session.setTimeout(IDLE_TIMEOUT_MS, () => session.close());
    session.unref();
    this.session = session;
    return session;
  }
}
