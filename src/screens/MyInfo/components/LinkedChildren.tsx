import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { SettingsRow } from "../../../components/account/SettingsRow";
import { ChildAvatar } from "../../../components/family/ChildAvatar";
import { Card } from "../../../components/ui/Card";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";

export function LinkedChildren({ profile }: { profile: Schemas["Profile"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t("account.linkedChildren")}>
      <Card variant="list">
        {profile.children.map((child) => (
          <ListRow
            key={child.id}
            leading={<ChildAvatar child={child} size={36} />}
            title={child.name}
            caption={t(`domain.childGrade.${child.grade}`)}
            onPress={() => navigation.navigate("ChildDetail", { childId: child.id })}
          />
        ))}
        <SettingsRow
          icon="key"
          title={t("linking.accept.entry")}
          onPress={() => navigation.navigate("AcceptGuardianInvite")}
        />
      </Card>
    </Section>
  );
}
