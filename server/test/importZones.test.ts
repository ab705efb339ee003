import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, it } from "vitest";
import { importZones } from "../eslint.importZones.js";

function listDirectories(parentPath) {
  return readdirSync(join(import.meta.dirname, "..", parentPath), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${parentPath}/${name}`);
}

it("has an import zone for every domain and feature directory", () => {
  const domains = listDirectories("src/features");
  const directories = [...domains, ...domains.flatMap(listDirectories)];
  const targets = importZones.map(({ target }) => target);

  expect(directories.filter((directory) => !targets.includes(directory))).toEqual([]);
});
