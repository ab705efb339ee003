import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { RequestBody, Schemas } from "../../../api/types";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { Column } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import {
  useMoveClassSession,
  useSetClassSessionCancelled,
} from "../../../hooks/api/useAcademyCalendar";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { guardCurrentTap } from "../../../state/doubleTapGuard";
import { showSuccessToast } from "../../../state/toast";
import { formatClassName } from "../../../utils/attendance/text";
import { formatDate } from "../../../utils/dates";
import { NoteField } from "./NoteField";
import { SessionTimeFields } from "./SessionTimeFields";

type Change = "move" | "cancel" | "hold";

const CHANGE_TILES = {
  move: { icon: "swap-horizontal", tone: "accent" },
  cancel: { icon: "ban", tone: "danger" },
  hold: { icon: "refresh", tone: "success" },
} as const;

interface SessionSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  classSession: Schemas["ClassSession"];
  onRollCallPress: (classSession: Schemas["ClassSession"]) => void;
}

/** Lists what a member can do with one session, then shows the form of the chosen change. */
export function SessionSheet({ classSession, onRollCallPress, ...sheetProps }: SessionSheetProps) {
  const { t } = useTranslation();
  const { id, date, start, end, state, isAllDay } = classSession;
  const path = { academyId: useCurrentAcademy().id, date, classSessionId: id };
  const moveSession = useMoveClassSession();
  const setCancelled = useSetClassSessionCancelled();
  const [change, setChange] = useState<Change>();
  const form = useForm({ defaultValues: { date, start, end, note: "" } });
  const { dirtyFields } = form.formState;
  const isTimeChanged = dirtyFields.date || dirtyFields.start || dirtyFields.end;
  const stateChange = state === "scheduled" ? "cancel" : "hold";
  const changes: Change[] = isAllDay ? [stateChange] : ["move", stateChange];

  async function submitChange(values: RequestBody<"moveClassSession">) {
    if (change === "move") await moveSession.mutateAsync({ path, body: values });
    else
      await setCancelled.mutateAsync({
        path,
        body: { isCancelled: change === "cancel", note: values.note },
      });
    showSuccessToast(t("common.saved"));
    sheetProps.onClose();
  }

  return (
    <Sheet
      title={`${formatClassName(classSession)} · ${formatDate(date, "monthDay")}`}
      isDirty={form.formState.isDirty}
      footer={
        change && (
          <Button
            tone={change === "cancel" ? "danger" : "primary"}
            label={t(`classCalendar.change.${change}`)}
            disabled={change === "move" && !isTimeChanged}
            onPress={form.handleSubmit(submitChange)}
          />
        )
      }
      {...sheetProps}
    >
      {change ? (
        <FormProvider {...form}>
          {change === "move" && <SessionTimeFields />}
          <NoteField />
        </FormProvider>
      ) : (
        <Column>
          {state === "scheduled" && (
            <ListRow
              leading={<IconTile icon="checkmark-done" />}
              title={t("rollCall.title")}
              onPress={() => onRollCallPress(classSession)}
            />
          )}
          {changes.map((name) => (
            <ListRow
              key={name}
              leading={<IconTile {...CHANGE_TILES[name]} />}
              title={t(`classCalendar.change.${name}`)}
              onPress={() => {
                // The form's submit button appears at the position of this row.
                guardCurrentTap();
                setChange(name);
              }}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
