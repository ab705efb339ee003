import { expect, type FrameLocator, type Locator, type Page } from "@playwright/test";
import type { MapMarker } from "../../src/utils/map/messages";

/** The map that is on screen. */
export class MapDriver {
  readonly frameElement: Locator;
  readonly frame: FrameLocator;

  constructor(private readonly page: Page) {
    this.frameElement = page.locator("iframe:visible");
    this.frame = this.frameElement.contentFrame();
  }

  getMarkers(kind: MapMarker["kind"]): Locator {
    return this.frame.locator(`.marker-${kind}`);
  }

  /** Presses with the keyboard, which also reaches a marker under one of the app's overlays. */
  async pressFirstMarker(kind: MapMarker["kind"]): Promise<void> {
    await this.getMarkers(kind).first().press("Enter");
  }

  async waitForTiles(): Promise<void> {
    await expect(this.frame.locator(".leaflet-tile-loaded").first()).toBeAttached();
    await expect(this.frame.locator(".leaflet-tile:not(.leaflet-tile-loaded)")).toHaveCount(0);
  }

  /** Drags from the left edge to the right, which moves the view west. */
  async dragRight(distancePx: number): Promise<void> {
    const box = await this.frameElement.boundingBox();
    if (!box) throw new Error("dragRight requires a visible map");
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + 10, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 10 + distancePx, y, { steps: 4 });
    await this.page.mouse.up();
  }
}
