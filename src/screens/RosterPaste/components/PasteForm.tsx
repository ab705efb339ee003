import { getStringAsync as readClipboard } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Schemas } from "../../../api/types";
import { TextField } from "../../../components/forms/TextField";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { ClassSheet } from "../../../components/listing/ClassSheet";
import { PaymentDayField } from "../../../components/roster/PaymentDayField";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Footnote } from "../../../components/ui/Footnote";
import { SwitchRow } from "../../../components/ui/SwitchRow";
import { useRecordSheet } from "../../../hooks/useRecordSheet";
import { showErrorToast } from "../../../state/toast";
import type { Roster } from "../../../types/roster";
import { formatDate } from "../../../utils/dates";
import { useRosterPaste } from "../useRosterPaste";
import { MissingClassSection } from "./MissingClassSection";
import { ProblemSection, StudentSection } from "./PreviewSections";

export function PasteForm({ roster }: { roster: Roster }) {
  const { t } = useTranslation();
  const paste = useRosterPaste(roster);
  const classSheet = useRecordSheet<Schemas["TimetableClass"]>();
  const count = paste.students.length;

  async function pasteClipboard() {
    const text = await readClipboard();
    if (text.trim() === "") showErrorToast(t("roster.paste.emptyClipboard"));
    else paste.setText(text);
  }

  const footer =
    paste.text.trim() === "" ? (
      <Button
        icon="clipboard-outline"
        label={t("roster.paste.fromClipboard")}
        onPress={pasteClipboard}
      />
    ) : (
      <Button
        label={t("roster.paste.submit", { count })}
        disabled={count === 0}
        onPress={paste.addStudents}
      />
    );

  return (
    <StackScreen title={t("roster.paste.title")} footer={footer}>
      <ScrollContent>
        <Card gap="lg">
          <TextField
            multiline
            autoCorrect={false}
            label={t("roster.paste.label")}
            placeholder={t("roster.paste.placeholder")}
            hint={t("roster.paste.hint")}
            value={paste.text}
            onChange={paste.setText}
            style={styles.input}
          />
          {paste.needsDefaultPaymentDay && (
            <PaymentDayField
              label={t("roster.paste.defaultPaymentDay")}
              value={paste.defaultPaymentDay}
              onChange={paste.setDefaultPaymentDay}
            />
          )}
        </Card>
        {paste.pastFeeCount > 0 && (
          <Card variant="list">
            <SwitchRow
              title={t("roster.paste.pastFees.title", { month: formatDate(paste.month, "month") })}
              caption={t(`roster.paste.pastFees.${paste.arePastFeesPaid ? "paid" : "unpaid"}`, {
                count: paste.pastFeeCount,
              })}
              isOn={paste.arePastFeesPaid}
              onChange={paste.setArePastFeesPaid}
            />
          </Card>
        )}
        {paste.missingClasses.length > 0 && (
          <MissingClassSection
            missingClasses={paste.missingClasses}
            onCreate={(name) => classSheet.open({ id: randomUUID(), name, slots: [] })}
          />
        )}
        {paste.problems.length > 0 && <ProblemSection problems={paste.problems} />}
        {count > 0 && <StudentSection students={paste.students} classes={roster.classes} />}
        <Footnote>{t("roster.paste.columns")}</Footnote>
      </ScrollContent>
      {classSheet.record && (
        <ClassSheet key={classSheet.key} timetableClass={classSheet.record} {...classSheet.props} />
      )}
    </StackScreen>
  );
}

// A long list scrolls inside the box, so that the preview stays in view.
const styles = StyleSheet.create({ input: { height: 160 } });
