import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ReminderSelection } from "../../api/billing";
import type { Schemas } from "../../api/types";
import { useReminderPreview, useSendReminders } from "../../hooks/api/useReminders";
import { useDeviceServices } from "../../services/DeviceServices";
import { QueryContent } from "../layout/QueryContent";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { TextCardShapes } from "../skeletons/SkeletonShapes";
import { Button } from "../ui/Button";
import { ReminderPreview, ReminderResult } from "./ReminderSummary";

interface ReminderSheetProps extends Pick<SheetProps, "isOpen" | "onClose">, ReminderSelection {
  onSent?: () => void;
}

/** Previews the payment reminders of some students, sends them, and reports who was skipped. */
export function ReminderSheet({ onSent, isOpen, onClose, ...selection }: ReminderSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const [result, setResult] = useState<Schemas["ReminderResult"] | null>(null);
  const previewQuery = useReminderPreview(selection, { isEnabled: isOpen && !result });
  const sending = useSendReminders();
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setResult(null);
  }

  async function sendReminders() {
    setResult(await sending.mutateAsync(selection));
    haptics.play("success");
    onSent?.();
  }

  const count = previewQuery.data?.reminders.length ?? 0;
  const footer =
    count > 0 && !result ? (
      <Button
        icon="paper-plane"
        label={t("billing.reminder.send", { count })}
        onPress={sendReminders}
      />
    ) : (
      <Button variant="dashed" label={t("common.confirm")} onPress={onClose} />
    );

  return (
    <Sheet title={t("billing.reminder.title")} isOpen={isOpen} onClose={onClose} footer={footer}>
      {result ? (
        <ReminderResult {...result} />
      ) : (
        <QueryContent query={previewQuery} skeleton={<TextCardShapes cardCount={2} />}>
          {(preview) => <ReminderPreview {...preview} />}
        </QueryContent>
      )}
    </Sheet>
  );
}
