import { useTranslation } from "react-i18next";
import { ChildFormSheet } from "../../../components/family/ChildFormSheet";
import { AddPhoneCard } from "../../../components/safety/AddPhoneCard";
import { useSheet } from "../../../hooks/useSheet";
import type { Child } from "../../../types/household";

/** Asks for a missing phone number, without which this screen cannot call the child. */
export function ChildPhoneCard({ child, hasPhone }: { child: Child; hasPhone: boolean }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      {!hasPhone && (
        <AddPhoneCard
          title={t("alarm.childPhone.add")}
          caption={t("alarm.childPhone.hint")}
          onPress={sheet.open}
        />
      )}
      <ChildFormSheet child={child} {...sheet.props} />
    </>
  );
}
