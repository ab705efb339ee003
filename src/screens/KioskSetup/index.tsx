import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { RequestBody } from "../../api/types";
import { FormField } from "../../components/forms/FormField";
import { TextField } from "../../components/forms/TextField";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { IconTile } from "../../components/ui/IconTile";
import { ListRow } from "../../components/ui/ListRow";
import { useStartKiosk } from "../../hooks/api/useKiosks";
import { useUnsavedEditCount } from "../../hooks/api/useQueuedEdits";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { useAlarmStore } from "../../state/alarm";
import { showDialog } from "../../state/dialog";
import { isAlertPending } from "../../utils/alarmAlert";

const FACTS = [
  { id: "number", icon: "keypad", tone: "warning" },
  { id: "signOut", icon: "lock-closed", tone: "primary" },
  { id: "power", icon: "battery-charging", tone: "success" },
  { id: "end", icon: "exit", tone: "secondary" },
] as const;

export function KioskSetupScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unsavedEditCount = useUnsavedEditCount();
  const { mutateAsync: startKiosk } = useStartKiosk();
  const { control, handleSubmit } = useForm<RequestBody<"createKiosk">>({
    defaultValues: { name: t("kiosk.setup.defaultName") },
  });
  const unsavedWarning =
    unsavedEditCount > 0 ? t("account.signOut.unsavedEdits", { count: unsavedEditCount }) : null;

  async function confirmAndStart({ name }: RequestBody<"createKiosk">) {
    const { alert } = useAlarmStore.getState();
    const warning = alert && isAlertPending(alert) ? t("alarm.signOutWarning") : unsavedWarning;
    const isConfirmed = await showDialog({
      title: t("kiosk.setup.confirmTitle"),
      message: warning ?? t("kiosk.setup.confirmMessage"),
      confirmLabel: t("kiosk.setup.confirm"),
      isDestructive: warning !== null,
    });
    if (isConfirmed) await startKiosk(name);
  }

  return (
    <StackScreen
      title={t("kiosk.setup.title")}
      footer={
        <>
          {!isOnline && <Banner icon="cloud-offline-outline" message={t("kiosk.setup.offline")} />}
          <Button
            label={t("kiosk.setup.start")}
            disabled={!isOnline}
            onPress={handleSubmit(confirmAndStart)}
          />
        </>
      }
    >
      <ScrollContent>
        {unsavedWarning !== null && <Banner icon="alert-circle" message={unsavedWarning} />}
        <Card variant="list">
          {FACTS.map(({ id, ...tile }) => (
            <ListRow
              key={id}
              leading={<IconTile {...tile} />}
              title={t(`kiosk.setup.facts.${id}.title`)}
              caption={t(`kiosk.setup.facts.${id}.caption`)}
            />
          ))}
        </Card>
        <Card>
          <FormField control={control} name="name" isRequired>
            {(field) => (
              <TextField
                label={t("kiosk.setup.name")}
                maxLength={fieldLimits.createKiosk.name}
                {...field}
              />
            )}
          </FormField>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
