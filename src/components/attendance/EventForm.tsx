import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { RequestBody } from "../../api/types";
import type { Action } from "../../hooks/useAction";
import { ChipField } from "../forms/ChipField";
import { TimeField } from "../forms/TimeField";
import { Button } from "../ui/Button";
import { Row } from "../ui/Flex";
import { Footnote } from "../ui/Footnote";

export type EventValues = RequestBody<"addAttendanceEvent">;

const KINDS = ["in", "out"] as const;

interface EventFormProps {
  initialValues: EventValues;
  note: string;
  onSave: (values: EventValues) => Promise<void>;
  onDelete?: Action;
}

export function EventForm({ initialValues, note, onSave, onDelete }: EventFormProps) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(initialValues.kind);
  const [time, setTime] = useState(initialValues.time);

  return (
    <>
      <ChipField
        layout="segments"
        label={t("attendance.event.kindLabel")}
        options={KINDS.map((value) => ({ value, label: t(`attendance.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <TimeField label={t("attendance.event.timeLabel")} value={time} onChange={setTime} />
      <Footnote icon="notifications-outline">{note}</Footnote>
      <Row gap="sm">
        {onDelete && (
          <Button variant="dashed" tone="danger" label={t("common.delete")} onPress={onDelete} />
        )}
        <Button fill label={t("common.save")} onPress={() => onSave({ kind, time })} />
      </Row>
    </>
  );
}
