import { t } from "i18next";
import { buildRosterEntry } from "../../../test/factories/roster";
import { getNamesakeLabels } from "./namesakes";

const classes = [
  { id: "a", name: "A반" },
  { id: "b", name: "B반" },
];

function listLabels(...overrides) {
  const entries = overrides.map((fields) => buildRosterEntry({ name: "김민준", ...fields }));
  const labelsById = getNamesakeLabels({ classes, entries }, t);
  return entries.map(({ id }) => labelsById.get(id));
}

it("returns no label for a unique name", () => {
  expect(listLabels({ school: "샛별중" }, { name: "박도윤" })).toEqual([undefined, undefined]);
});

it("returns only the school when it differs", () => {
  expect(
    listLabels({ school: "샛별중", classIds: ["a"] }, { school: "해솔중", classIds: ["b"] }),
  ).toEqual(["샛별중", "해솔중"]);
});

it("omits a detail that the namesakes share", () => {
  expect(
    listLabels({ school: "샛별중", classIds: ["a"] }, { school: "샛별중", classIds: ["b"] }),
  ).toEqual(["A반", "B반"]);
});

it("numbers namesakes whose details are all equal", () => {
  expect(listLabels({}, {})).toEqual(["No. 1", "No. 2"]);
});
