import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { LinkRow } from "../../../components/ui/LinkRow";
import { useRequireSignIn } from "../../../hooks/useRequireSignIn";
import { useSession } from "../../../state/session";

/** Leads an adult from an open, unverified listing to its verification. */
export function DirectorLink({ academy }: { academy: Schemas["Academy"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isStudent = useSession()?.role === "student";
  const { id, name, isVerified, status } = academy;
  if (isStudent || isVerified || status === "closed") return null;

  async function openVerification() {
    const session = await requireSignIn();
    if (session && session.role !== "student") {
      navigation.navigate("Verification", { academy: { id, name } });
    }
  }

  return (
    <LinkRow
      icon="shield-checkmark-outline"
      label={t("academyDetail.directorPrompt")}
      onPress={openVerification}
    />
  );
}
