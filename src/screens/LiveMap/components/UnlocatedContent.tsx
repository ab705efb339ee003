import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { GuardianPhoneCard } from "../../../components/safety/GuardianPhoneCard";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Footnote } from "../../../components/ui/Footnote";
import type { UnlocatedStatus } from "../../../utils/childLocation";
import { formatInstant } from "../../../utils/dates";

interface UnlocatedContentProps {
  childId: string;
  status: UnlocatedStatus;
  endedAt: string | null;
}

export function UnlocatedContent({ childId, status, endedAt }: UnlocatedContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairAction = {
    label: t("linking.phone.pair"),
    onPress: () => navigation.navigate("ChildDetail", { childId }, { pop: true }),
  };

  return (
    <>
      <EmptyState
        title={
          status === "ended" && endedAt !== null
            ? t("safety.liveMap.endedAt", { time: formatInstant(endedAt, "time") })
            : t(`safety.liveMap.${status}.title`)
        }
        message={t(`safety.liveMap.${status}.message`)}
        action={status === "unpaired" ? pairAction : undefined}
      />
      {status === "notSharing" && <GuardianPhoneCard />}
      <Footnote icon="eye-outline">{t("safety.liveMap.auditNote")}</Footnote>
    </>
  );
}
