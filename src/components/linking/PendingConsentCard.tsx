import { useTranslation } from "react-i18next";
import { useProfile } from "../../hooks/api/useProfile";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { showSuccessToast } from "../../state/toast";
import { Sheet } from "../overlays/Sheet";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { ConsentSteps } from "./ConsentSteps";

/** Asks for the confirmation that an earlier pairing lacks. The pairing works meanwhile. */
export function PendingConsentCard() {
  const { t } = useTranslation();
  const children = useProfile().data?.children.filter((child) => child.needsConsent) ?? [];
  const sheet = useRecordSheet<{ id: string; name: string }>();

  function handleConfirmed() {
    sheet.close();
    showSuccessToast(t("consent.guardian.confirmed"));
  }

  return (
    <>
      {children.length > 0 && (
        <Card variant="list">
          {children.map((child) => (
            <ListRow
              key={child.id}
              leading={<IconTile icon="shield-checkmark" tone="warning" />}
              title={t("consent.guardian.pending", { childName: child.name })}
              caption={t("consent.guardian.pendingCaption")}
              onPress={() => sheet.open(child)}
            />
          ))}
        </Card>
      )}
      <Sheet title={t("consent.guardian.title")} {...sheet.props}>
        {sheet.record && (
          <ConsentSteps key={sheet.key} child={sheet.record} onConfirmed={handleConfirmed} />
        )}
      </Sheet>
    </>
  );
}
