import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { AccountExitRows } from "../../../components/account/AccountExitRows";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Column } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";

export function DeclineSheet(props: Pick<SheetProps, "isOpen" | "onClose">) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Sheet title={t("consent.terms.declineTitle")} {...props}>
      <Text variant="secondary" color="textMuted">
        {t("consent.terms.declineMessage")}
      </Text>
      <Column>
        <SettingsRow
          icon="help-buoy"
          title={t("support.title")}
          onPress={() => navigation.navigate("Support")}
        />
        <AccountExitRows />
      </Column>
    </Sheet>
  );
}
