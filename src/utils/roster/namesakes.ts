import type { TFunction } from "i18next";
import type { Roster, RosterEntry } from "../../types/roster";
import { groupItems } from "../collections";
import { joinParts } from "../joinParts";
import { normalizeName } from "../names";
import { listClassNames } from "./text";

type DetailGetter = (entry: RosterEntry, index: number) => string | null | undefined;

/** In order of preference. The last one differs for any two students. */
function listDetailGetters(classes: Roster["classes"], t: TFunction): DetailGetter[] {
  return [
    ({ school }) => school,
    ({ classIds }) => listClassNames(classIds, classes).join(", "),
    ({ grade }) => grade && t(`domain.childGrade.${grade}`),
    ({ contacts: [contact] }) =>
      contact && t("rosterRecord.namesake.phone", { digits: contact.phone.slice(-4) }),
    ({ birthDate }) => birthDate,
    (_entry, index) => t("rosterRecord.namesake.number", { number: index + 1 }),
  ];
}

/** Adds each detail that distinguishes more of `namesakes`. */
function listLabels(namesakes: RosterEntry[], getters: DetailGetter[]): string[] {
  let labels = namesakes.map(() => "");
  for (const getDetail of getters) {
    const longerLabels = namesakes.map((entry, index) =>
      joinParts([labels[index], getDetail(entry, index)]),
    );
    if (new Set(longerLabels).size > new Set(labels).size) labels = longerLabels;
  }
  return labels;
}

/** Returns, by rosterEntryId, the label that distinguishes each student from their namesakes. */
export function getNamesakeLabels({ classes, entries }: Roster, t: TFunction): Map<string, string> {
  const entriesByName = groupItems(entries, ({ name }) => normalizeName(name));
  const getters = listDetailGetters(classes, t);
  const labelsById = new Map<string, string>();
  for (const namesakes of entriesByName.values()) {
    if (namesakes.length === 1) continue;
    const labels = listLabels(namesakes, getters);
    for (const [index, { id }] of namesakes.entries()) labelsById.set(id, labels[index] ?? "");
  }
  return labelsById;
}
