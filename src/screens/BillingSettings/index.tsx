import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { SettingsRow } from "../../components/account/SettingsRow";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { OptionSheet } from "../../components/overlays/OptionSheet";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Card } from "../../components/ui/Card";
import { Footnote } from "../../components/ui/Footnote";
import { IconTile } from "../../components/ui/IconTile";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { useBillingSettings, useUpdateBillingSettings } from "../../hooks/api/useBilling";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { useSheet } from "../../hooks/useSheet";
import { showDialog } from "../../state/dialog";
import { BankAccountSheet } from "./components/BankAccountSheet";

const PERIOD_KINDS = ["calendarMonth", "paymentDay"] as const;

function SettingsContent({
  bankAccount,
  periodKind,
  isAutoReminderEnabled,
}: Schemas["BillingSettings"]) {
  const { t } = useTranslation();
  const { mutateAsync: updateSettings } = useUpdateBillingSettings();
  const accountSheet = useRecordSheet<Schemas["BankAccount"] | null>();
  const periodSheet = useSheet();

  async function confirmPeriodKind(value: typeof periodKind) {
    if (value === periodKind) return;
    const isConfirmed = await showDialog({
      title: t("billing.settings.periodChange.title"),
      message: t("billing.settings.periodChange.message"),
      confirmLabel: t("billing.settings.periodChange.confirm"),
    });
    if (isConfirmed) await updateSettings({ periodKind: value });
  }

  return (
    <>
      <Card variant="list">
        <SettingsRow
          icon="business"
          tone="primary"
          title={t("billing.bank.title")}
          caption={
            bankAccount
              ? `${bankAccount.bankName} ${bankAccount.accountNumber} (${bankAccount.holderName})`
              : t("billing.bank.empty")
          }
          onPress={() => accountSheet.open(bankAccount)}
        />
        <SettingsRow
          icon="calendar"
          tone="secondary"
          title={t("invoice.period")}
          caption={t(`billing.settings.period.${periodKind}`)}
          onPress={periodSheet.open}
        />
        <SwitchRow
          leading={<IconTile icon="notifications" tone="warning" size={36} />}
          title={t("billing.settings.autoReminder")}
          caption={t("billing.settings.autoReminderCaption")}
          isOn={isAutoReminderEnabled}
          onChange={(isOn) => updateSettings({ isAutoReminderEnabled: isOn })}
        />
      </Card>
      <Footnote>{t("billing.settings.periodNote")}</Footnote>
      <BankAccountSheet
        key={accountSheet.key}
        bankAccount={accountSheet.record ?? null}
        {...accountSheet.props}
      />
      <OptionSheet
        title={t("invoice.period")}
        options={PERIOD_KINDS.map((value) => ({
          value,
          label: t(`billing.settings.period.${value}`),
        }))}
        value={periodKind}
        onChange={confirmPeriodKind}
        {...periodSheet.props}
      />
    </>
  );
}

export function BillingSettingsScreen() {
  const { t } = useTranslation();
  const query = useBillingSettings();
  return (
    <StackScreen title={t("billing.settings.title")}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<ListCardShape rowCount={3} />}>
          {(settings) => <SettingsContent {...settings} />}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
