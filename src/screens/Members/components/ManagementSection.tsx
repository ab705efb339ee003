import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TransferRow } from "../../../components/ownership/TransferRow";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { LeaveAcademyRow } from "./LeaveAcademyRow";

export function ManagementSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, role, hasPermission } = useCurrentAcademy();

  return (
    <Section title={t("members.management")}>
      <Card variant="list">
        {hasPermission("manageBilling") && (
          <ListRow
            leading={<IconTile icon="time" />}
            title={t("members.changes.title")}
            caption={t(
              hasPermission("manageMembers")
                ? "members.changes.caption"
                : "members.changes.managerCaption",
            )}
            onPress={() => navigation.navigate("ChangeRecord")}
          />
        )}
        {hasPermission("manageAccount") && (
          <>
            <TransferRow academyId={id} />
            <ListRow
              leading={<IconTile icon="lock-closed" tone="danger" />}
              title={t("ownership.closing.title")}
              caption={t("ownership.closing.caption")}
              onPress={() => navigation.navigate("CloseAcademy")}
            />
          </>
        )}
        {role !== "owner" && <LeaveAcademyRow />}
      </Card>
    </Section>
  );
}
