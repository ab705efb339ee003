import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { Column } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { LinkRow } from "../../../components/ui/LinkRow";
import { ListRow } from "../../../components/ui/ListRow";
import type { Action } from "../../../hooks/useAction";

const CONSENT_TOPICS = [
  { name: "recipients", icon: "people", tone: "primary" },
  { name: "timing", icon: "time", tone: "accent" },
  { name: "retention", icon: "trash", tone: "secondary" },
  { name: "withdrawal", icon: "shield-checkmark", tone: "success" },
] as const;

interface ConsentSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  /** The line that names the guardians. */
  recipients: string;
  onConsent: Action;
}

export function ConsentSheet({ recipients, onConsent, ...sheetProps }: ConsentSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTerms() {
    sheetProps.onClose();
    navigation.navigate("LegalDocument", { documentId: "location" });
  }

  return (
    <Sheet
      title={t("safety.consent.title")}
      footer={<Button label={t("safety.consent.agree")} onPress={onConsent} />}
      {...sheetProps}
    >
      <Column>
        {CONSENT_TOPICS.map(({ name, ...tile }) => (
          <ListRow
            key={name}
            leading={<IconTile {...tile} />}
            title={t(`safety.consent.${name}.title`)}
            caption={t(`safety.consent.${name}.body`, { recipients })}
          />
        ))}
      </Column>
      <LinkRow icon="document-text-outline" label={t("legal.location.title")} onPress={openTerms} />
    </Sheet>
  );
}
