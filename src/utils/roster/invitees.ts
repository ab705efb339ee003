import type { TFunction } from "i18next";
import type { Schemas } from "../../api/types";
import type { Roster, RosterEntry } from "../../types/roster";
import { joinParts } from "../joinParts";
import { getNamesakeLabels } from "./namesakes";
import { describeClasses } from "./text";

export interface Invitee extends Pick<RosterEntry, "id" | "name" | "isLinked"> {
  classText: string;
  /** `classText`, after the label that distinguishes the student from a namesake. */
  detail: string;
  guardianContacts: Schemas["RosterContact"][];
}

/** Returns the active students that the server has stored. */
export function listInvitees(roster: Roster, t: TFunction): Invitee[] {
  const namesakeLabels = getNamesakeLabels(roster, t);
  return roster.entries
    .filter(({ status, isLocalOnly }) => status === "active" && !isLocalOnly)
    .map((entry) => {
      const { id, name, isLinked, contacts } = entry;
      const classText = describeClasses(entry, roster.classes);
      const namesakeLabel = namesakeLabels.get(id) ?? "";
      const parts = namesakeLabel.includes(classText)
        ? [namesakeLabel]
        : [namesakeLabel, classText];
      return {
        id,
        name,
        isLinked,
        classText,
        detail: joinParts(parts),
        guardianContacts: contacts.filter(({ relation }) => relation !== "student"),
      };
    });
}
