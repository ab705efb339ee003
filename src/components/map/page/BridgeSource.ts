import type { RangeResponse, Source } from "pmtiles";
import { decodeBase64 } from "../base64";
import { sendToApp } from "./bridge";

/** Reads the tile archive through the app, because the page has no file or network access. */
export class BridgeSource implements Source {
  private nextRequestId = 0;
  private readonly pendingRequests = new Map<number, (base64: string | null) => void>();

  getKey(): string {
    return "bundled-archive";
  }

  async getBytes(offset: number, length: number): Promise<RangeResponse> {
    const requestId = this.nextRequestId++;
    const base64 = await new Promise<string | null>((resolve) => {
      this.pendingRequests.set(requestId, resolve);
      sendToApp({ type: "byteRangeRequest", requestId, offset, length });
    });
    if (base64 === null) throw new Error(`Failed to read ${length} bytes at offset ${offset}`);
    return { data: decodeBase64(base64).buffer };
  }

  resolveRequest(requestId: number, base64: string | null): void {
    this.pendingRequests.get(requestId)?.(base64);
    this.pendingRequests.delete(requestId);
  }
}
