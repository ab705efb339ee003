import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { ACADEMY_ROLE_TILES } from "../../../constants/members";
import { useRoster } from "../../../hooks/api/useRoster";
import { useCurrentAcademy } from "../../../hooks/useCurrentAcademy";

/** An instructor's classes. */
export function OwnClassesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { classes } = useCurrentAcademy();
  const activeEntries = useRoster().roster?.entries.filter(({ status }) => status === "active");

  function formatStudentCount(classId: string) {
    if (!activeEntries) return undefined;
    const count = activeEntries.filter(({ classIds }) => classIds.includes(classId)).length;
    return t("myAcademy.ownClasses.studentCount", { count });
  }

  return (
    <Section title={t("myAcademy.ownClasses.title")}>
      <Card variant="list">
        {classes.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<IconTile {...ACADEMY_ROLE_TILES.instructor} />}
            title={name}
            caption={formatStudentCount(id)}
            onPress={() => navigation.navigate("Roster", { filter: id })}
          />
        ))}
        {classes.length === 0 && (
          <ListRow
            leading={<IconTile icon="hourglass" tone="neutral" />}
            title={t("members.noClasses")}
            caption={t("myAcademy.ownClasses.emptyCaption")}
          />
        )}
      </Card>
    </Section>
  );
}
