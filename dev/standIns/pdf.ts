import type { Pdf } from "../../src/services/pdf";
import { recordSystemCall, useDeviceSimulation } from "../deviceSimulation";

function printHtml(html: string): void {
  const frame = document.createElement("iframe");
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; visibility: hidden";
  frame.srcdoc = html;
  frame.addEventListener("load", () => {
    frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

export const browserPdf: Pdf = {
  share(pdfDocument) {
    useDeviceSimulation.setState({ lastSharedPdf: pdfDocument });
    printHtml(pdfDocument.html);
    return recordSystemCall("sharePdf", pdfDocument.fileName);
  },
};
