import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SOURCE_DIRECTORY = path.join(__dirname, "../src");
const SOURCE_PATHS = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" }).filter(
  (filePath) => /(?<!\.test)\.tsx?$/.test(filePath),
);

function readSource(filePath: string): string {
  return readFileSync(path.join(SOURCE_DIRECTORY, filePath), "utf8");
}

it("evaluates no screen when the navigator is imported", () => {
  const evaluateScreen = jest.fn().mockReturnValue({});
  const screenPaths = SOURCE_PATHS.filter((filePath) => /^screens\/\w+\/index/.test(filePath));
  for (const filePath of screenPaths) {
    jest.doMock(path.join(SOURCE_DIRECTORY, filePath), () => evaluateScreen(filePath));
  }

  jest.requireActual("../src/navigation/RootStack");

  expect(screenPaths).toContain("screens/Billing/index.tsx");
  expect(evaluateScreen).not.toHaveBeenCalled();
});

it("imports every persisted store in persistedStores.ts", () => {
  const expectedImports = SOURCE_PATHS.filter((filePath) =>
    /=\s+createPersistedStore/.test(readSource(filePath)),
  ).map((filePath) => `import "./${filePath.replace(/\.tsx?$/, "")}";`);

  const imports = readSource("persistedStores.ts").match(/^import .+/gm);

  expect(imports?.sort()).toEqual(expectedImports.sort());
});
