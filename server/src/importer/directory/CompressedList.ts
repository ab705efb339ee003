import { constants, deflateSync, inflateSync } from "node:zlib";

const CHUNK_ITEM_COUNT = 500;

/** An append-only list of JSON values. As objects, the nationwide rows take over 100 MB of heap. */
export class CompressedList<Item> {
  private readonly chunks: Buffer[] = [];
  private pendingItems: Item[] = [];

  append(item: Item): void {
    this.pendingItems.push(item);
    if (this.pendingItems.length < CHUNK_ITEM_COUNT) return;

    const json = JSON.stringify(this.pendingItems);
    this.chunks.push(deflateSync(json, { level: constants.Z_BEST_SPEED }));
    this.pendingItems = [];
  }

  *[Symbol.iterator](): Generator<Item> {
    for (const chunk of this.chunks) yield* JSON.parse(inflateSync(chunk).toString());
    yield* this.pendingItems;
  }
}
