import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useProfile } from "../../../hooks/useProfile";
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
  const isPhoneMissing = useProfile().data?.phone === null;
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
      {isPhoneMissing && status === "notSharing" && (
        <Card variant="list">
          <ListRow
            leading={<IconTile icon="call" tone="success" />}
            title={t("safety.liveMap.addPhoneTitle")}
            caption={t("safety.liveMap.addPhoneMessage")}
            onPress={() => navigation.navigate("MyInfo")}
          />
        </Card>
      )}
      <Footnote icon="eye-outline">{t("safety.liveMap.auditNote")}</Footnote>
    </>
  );
}
