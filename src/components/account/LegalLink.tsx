import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { LegalDocumentId } from "../../constants/account";
import { TextButton } from "../ui/TextButton";

export function LegalLink({ documentId }: { documentId: LegalDocumentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      label={t("legal.read")}
      aria-label={`${t("legal.read")}: ${t(`legal.${documentId}.title`)}`}
      onPress={() => navigation.navigate("LegalDocument", { documentId })}
    />
  );
}
