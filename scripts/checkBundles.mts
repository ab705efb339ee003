// Checks the bundles that `npm run export` wrote to dist/.
import assert from "node:assert/strict";
import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";
import * as v from "valibot";

const MAX_BYTECODE_BYTES = 7_000_000;
// One import from the root of @expo/vector-icons would add every icon font.
const EXPECTED_FONT_FILES = [
  "Ionicons.ttf",
  "Jua-Regular.ttf",
  "Pretendard-Bold.otf",
  "Pretendard-Regular.otf",
  "Pretendard-SemiBold.otf",
];
const sourceMapSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ sources: v.array(v.string()) }),
);

for (const platform of ["ios", "android"]) {
  const bundleDirectory = `dist/_expo/static/js/${platform}`;
  const bundleName = (await readdir(bundleDirectory)).find((name) => name.endsWith(".hbc"));
  assert(bundleName, `${bundleDirectory} has no Hermes bytecode file`);
  const bundlePath = `${bundleDirectory}/${bundleName}`;

  const { sources } = v.parse(sourceMapSchema, await readFile(`${bundlePath}.map`, "utf8"));
  assert(sources.includes("/App.tsx"), `the ${platform} source map must list /App.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
  assert.deepEqual(devSources, [], `the ${platform} bundle includes ${devSources.join(", ")}`);

  const fontFiles = sources
    .filter((source) => /\.(otf|ttf)$/.test(source))
    .map((source) => path.basename(source))
    .sort();
  assert.deepEqual(
    fontFiles,
    EXPECTED_FONT_FILES,
    `the ${platform} bundle's fonts must equal EXPECTED_FONT_FILES, received ${fontFiles.join(", ")}`,
  );

  const { size } = await stat(bundlePath);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${size}`,
  );
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} source files`);
}
