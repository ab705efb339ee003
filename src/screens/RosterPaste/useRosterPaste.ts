import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useDeviceServices } from "../../services/DeviceServices";
import { enqueueEdit } from "../../sync/editQueue";
import type { Roster, RosterEntryValues } from "../../types/roster";
import { getSeoulDate } from "../../utils/dates";
import { createRosterEntryValues } from "../../utils/roster/edits";
import { hasPaymentDayPassed } from "../../utils/roster/invoices";
import { parseRosterPaste } from "../../utils/roster/paste";

const BATCH_SIZE = fieldLimits.addRosterEntries.entries;

export function useRosterPaste(roster: Roster) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDeviceServices();
  const { id: academyId } = useCurrentAcademy();
  // `entries` is a snapshot, or the added students would show as duplicates while the screen closes.
  const [{ text, entries }, setInput] = useState({ text: "", entries: roster.entries });
  const { classes } = roster;
  const paste = useMemo(
    () => parseRosterPaste(text, { classes, entries }),
    [text, classes, entries],
  );
  const [today] = useState(() => getSeoulDate());
  const month = today.slice(0, 7);
  const [defaults, setDefaults] = useState(() => createRosterEntryValues(today));
  // A pasted list usually holds existing students, who paid before the academy used the app.
  const [arePastFeesPaid, setArePastFeesPaid] = useState(true);
  const allowLeaving = useDiscardGuard(text.trim() !== "");
  const students = paste.students.map((student) => ({ ...defaults, ...student }));

  function createEntry(student: RosterEntryValues) {
    const isPaid = arePastFeesPaid && hasPaymentDayPassed(student, today);
    return { ...student, id: randomUUID(), paidMonth: isPaid ? month : undefined };
  }

  function addStudents(): void {
    // The button can be pressed again while the screen slides out.
    if (!navigation.isFocused()) return;
    for (let index = 0; index < students.length; index += BATCH_SIZE) {
      const entries = students.slice(index, index + BATCH_SIZE).map(createEntry);
      enqueueEdit({
        operationId: "addRosterEntries",
        input: { path: { academyId }, body: { entries } },
        label: t("roster.titleWithCount", { count: entries.length }),
      });
    }
    haptics.play("success");
    allowLeaving();
    navigation.goBack();
  }

  return {
    text,
    setText: (nextText: string) => setInput({ text: nextText, entries: roster.entries }),
    students,
    problems: paste.problems,
    missingClasses: paste.missingClasses,
    needsDefaultPaymentDay: paste.students.some(({ paymentDay }) => paymentDay === undefined),
    defaultPaymentDay: defaults.paymentDay,
    setDefaultPaymentDay: (paymentDay: number) => setDefaults({ ...defaults, paymentDay }),
    month,
    pastFeeCount: students.filter((student) => hasPaymentDayPassed(student, today)).length,
    arePastFeesPaid,
    setArePastFeesPaid,
    addStudents,
  };
}
