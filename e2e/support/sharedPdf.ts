import type { Locator, Page } from "@playwright/test";
import decodeQrCode from "jsqr";
import { PNG } from "pngjs";

const A4_VIEWPORT = { width: 794, height: 1123 };

/** Opens the document that the app in `appPage` shared, at the size of an A4 page. */
export async function openSharedPdf(appPage: Page): Promise<Page> {
  const htmlHandle = await appPage.waitForFunction(
    () => window.preview.simulation.getState().lastSharedPdf?.html ?? "",
  );
  const posterPage = await appPage.context().newPage();
  await posterPage.setViewportSize(A4_VIEWPORT);
  await posterPage.setContent(await htmlHandle.jsonValue());
  return posterPage;
}

export async function readQrCode(area: Page | Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(await area.screenshot());
  const code = decodeQrCode(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error("area shows no readable QR code");
  return code.data;
}
