import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";
import { LeaveAcademyRow } from "./LeaveAcademyRow";

export function ManagementSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, hasPermission } = useCurrentAcademy();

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
        {role !== "owner" && <LeaveAcademyRow />}
      </Card>
    </Section>
  );
}
