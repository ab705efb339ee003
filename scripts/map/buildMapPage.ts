import assert from "node:assert/strict";
import { isAscii } from "node:buffer";
import path from "node:path";
import { buildSync } from "esbuild";
import { extractLandRings } from "./extractLandRings";

const ENTRY_PATH = path.resolve(__dirname, "../../src/components/map/page/main.ts");
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:";

/** Returns the map page as one HTML document that can load nothing from the network. */
export function buildMapPage(): string {
  const { outputFiles } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    minify: true,
    target: ["safari16", "chrome90"],
    define: { LAND_RINGS: JSON.stringify(extractLandRings()) },
    // Leaflet's style sheet refers to images of controls that the page does not use.
    loader: { ".png": "empty" },
    outdir: "page",
    write: false,
  });
  const script = outputFiles.find((file) => file.path.endsWith(".js"));
  const styleSheet = outputFiles.find((file) => file.path.endsWith(".css"));
  assert(script && styleSheet, "esbuild must output one .js file and one .css file");

  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${styleSheet.text}</style>
</head>
<body><script>${script.text}</script></body>
</html>`;
  // One other character makes Hermes store the whole string as UTF-16, at twice the size.
  assert(isAscii(Buffer.from(html)), "The map page must contain only ASCII characters");
  return html;
}
